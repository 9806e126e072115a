import {
  confirmCommand,
  getActionCard,
  openAssistant,
  selectChoice,
  sendCommand,
} from './support/assistantSteps';
import { expect, test } from './support/fixtures';

test('logs one call after Confirm @acceptance-11 @phone', async ({ app }) => {
  await openAssistant(app);

  await sendCommand(app, 'log a call with Dana Reyes today');
  await expect(getActionCard(app, 'Log activity')).toContainText('Call · Today');
  await expect(app.getButton('Confirm')).toBeEnabled();
  await app.getButton('Confirm').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.pressButton('Open contact');

  await expect(app.getButton(/^Call.*Today/, app.inspector)).toHaveCount(1);
});

test('changes nothing after Cancel @acceptance-11', async ({ app }) => {
  await openAssistant(app);

  await sendCommand(app, 'log a call with Dana Reyes today');
  await app.pressButton('Cancel');

  await expect(app.main).toContainText('Canceled. Nothing was changed.');
  await app.openDestination('Contacts');
  await app.pressButton(/Dana Reyes/, app.main);
  await expect(app.inspector).toContainText('Calls, visits and notes that you log appear here.');
});

test('asks which deal to move, and moves it', async ({ app }) => {
  await openAssistant(app, ['Fleet tracking rollout', 'Warehouse scanners']);

  await sendCommand(app, 'move the Acme deal to Negotiation');
  await selectChoice(app, 'Warehouse scanners');
  await expect(getActionCard(app, 'Move deal')).toContainText(
    'Probability changes from 10% to 75%.',
  );
  await app.pressButton('Confirm');
  await app.pressButton('Open deal');

  await expect(app.inspector).toContainText('Warehouse scanners');
  await expect(app.inspector).toContainText('75% probability');
});

test("plans a route for tomorrow's visits", async ({ app }) => {
  await openAssistant(app);
  await confirmCommand(app, 'schedule a visit with Dana tomorrow at 10');

  await sendCommand(app, "plan a route for tomorrow's visits");
  await expect(getActionCard(app, 'Plan route')).toContainText(/10:00.*Acme Logistics/);
  await app.pressButton('Confirm');

  await expect(app.getButton('Optimize order')).toBeVisible();
  await expect(app.getButton(/Acme Logistics/).first()).toBeVisible();
});

test('does not offer a route for a day without visits', async ({ app }) => {
  await openAssistant(app);

  await sendCommand(app, 'plan a route for tomorrow');

  await expect(app.main).toContainText('You have no visits planned for this day.');
  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('asks for the missing date of a follow-up', async ({ app }) => {
  await openAssistant(app);

  await sendCommand(app, 'remind me to call Dana');
  await selectChoice(app, 'Tomorrow');
  await app.pressButton('Confirm');
  await app.pressButton('Open contact');

  await expect(app.inspector).toContainText('Follow-up due tomorrow');
});

test('creates a tag that does not exist yet', async ({ app }) => {
  await openAssistant(app);

  await confirmCommand(app, 'tag Dana as Gold');
  await app.pressButton('Open contact');

  await expect(app.inspector).toContainText('Gold');
});

test('marks a deal as won', async ({ app }) => {
  await openAssistant(app, ['Fleet tracking rollout']);

  await confirmCommand(app, 'we won the Acme deal');
  await app.pressButton('Open deal');

  await expect(app.inspector).toContainText('Won on');
});

test('filters the map', async ({ app }) => {
  await openAssistant(app);

  await confirmCommand(app, 'show deals in Closing on the map');
  await app.pressButton('Open map');

  await expect(app.main).toContainText('No pins match your filters');
});

test('answers an unknown command with examples to tap', async ({ app }) => {
  await openAssistant(app);

  await sendCommand(app, 'delete Dana Reyes');
  await expect(app.main).toContainText("I can't do that yet");
  await app.pressButton(/Tag Dana Reyes as VIP/);

  await expect(app.getField('What would you like to do?')).toHaveValue('Tag Dana Reyes as VIP');
});
