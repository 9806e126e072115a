import type { AppDriver } from './AppDriver';

export async function sendCommand(app: AppDriver, text: string) {
  await app.fillFields({ 'What would you like to do?': text });
  await app.pressButton('Send');
}

export async function selectChoice(app: AppDriver, name: string) {
  await app.main.getByRole('radio', { name }).last().click();
}

export function getActionCard(app: AppDriver, title: string) {
  return app.main.getByRole('group', { name: title }).last();
}

export async function confirmCommand(app: AppDriver, text: string) {
  await sendCommand(app, text);
  await app.pressButton('Confirm');
  await app.getButton('Cancel').waitFor({ state: 'detached' });
}

/** Starts a solo workspace with Dana Reyes of Acme Logistics and her deals, in an empty assistant. */
export async function openAssistant(app: AppDriver, dealTitles: string[] = []) {
  await app.startOffline();
  await app.openDestination('Assistant');
  await confirmCommand(app, 'Add Dana Reyes from Acme Logistics, 1 Market Street, San Francisco');
  for (const title of dealTitles) {
    await confirmCommand(app, `New deal "${title}" for Acme, 48k`);
  }
  await app.pressButton('Clear conversation');
}
