import {
  confirmCommand,
  openAssistant,
  selectChoice,
  sendCommand,
} from '../support/assistantSteps';
import { test } from '../support/fixtures';

test('Assistant', async ({ app }) => {
  test.slow();
  async function saveConversation(name: string) {
    await app.saveScreenshot(name);
    await app.pressButton('Clear conversation');
  }

  await openAssistant(app, ['Fleet tracking rollout', 'Warehouse scanners']);
  await app.saveScreenshot('assistant');

  await sendCommand(app, 'Move the Acme deal to Closing');
  await selectChoice(app, 'Fleet tracking rollout');
  await saveConversation('assistant-move-deal');

  await sendCommand(app, 'Book me a flight');
  await saveConversation('assistant-unknown');

  await confirmCommand(app, 'Schedule a visit with Dana tomorrow at 10: bring the demo terminal');
  await sendCommand(app, 'Plan a route for tomorrow');
  await saveConversation('assistant-route');

  await sendCommand(app, 'Show Proposal deals over 10k');
  await app.pressButton('Cancel');
  await sendCommand(app, 'Plan a route for today');
  await saveConversation('assistant-canceled');

  await sendCommand(app, 'Called Dana Smith');
  await sendCommand(app, 'New deal for Acme');
  await saveConversation('assistant-questions');
});
