import { DANA_REYES } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startOffline());

async function addContactFromMap(app, values) {
  await app.pressButton('Add contact');
  await app.fillFields(values);
  await app.pressButton('Save');
}

test(
  'a new contact becomes a pin at its address',
  { tag: ['@acceptance-1', '@phone'] },
  async ({ app }) => {
    await addContactFromMap(app, DANA_REYES);

    await expect(app.getButton('Selected: Dana Reyes', app.map)).toBeInViewport();
    expect(await app.captureOpenedUrl(() => app.pressButton('Directions'))).toBe(
      'directions:37.7941,-122.395',
    );
  },
);

test(
  'a nonsense address goes to Unplaced with Retry',
  { tag: ['@acceptance-2', '@phone'] },
  async ({ app }) => {
    await addContactFromMap(app, { ...DANA_REYES, 'Street and number': 'Qwxz 0' });

    await app.pressButton('Unplaced · 1');

    await expect(app.inspector).toContainText('Dana Reyes');
    await expect(app.inspector).toContainText('Address not found');
    await expect(app.getButton('Retry geocode')).toBeEnabled();
  },
);

test(
  'a contact saved offline gets its pin on reconnect',
  { tag: ['@acceptance-3', '@phone'] },
  async ({ app, context }) => {
    await context.setOffline(true);
    await addContactFromMap(app, DANA_REYES);
    await expect(app.inspector).toContainText('Pending');

    await context.setOffline(false);

    await expect(app.getButton('Selected: Dana Reyes', app.map)).toBeInViewport({
      timeout: 60_000,
    });
  },
);

test('a pending address survives a restart', async ({ app, page }) => {
  await page.route('**/geocode', (route) => route.abort());
  await addContactFromMap(app, DANA_REYES);
  await expect(app.getButton('Unplaced · 1')).toBeVisible();
  await page.unroute('**/geocode');

  await page.reload();

  await expect(app.getButton('Dana Reyes', app.map)).toBeVisible();
});

test('Retry geocode places a contact once the address is known', async ({ app, page }) => {
  await page.route(
    '**/geocode',
    (route) => route.fulfill({ status: 404, json: { code: 'address_not_found' } }),
    { times: 1 },
  );
  await addContactFromMap(app, DANA_REYES);

  await app.pressButton('Retry geocode');

  await expect(app.getButton('Selected: Dana Reyes', app.map)).toBeVisible();
});

test('an unknown house number is marked as approximate', async ({ app }) => {
  await addContactFromMap(app, { ...DANA_REYES, 'Street and number': '999 Market Street' });

  await expect(app.inspector).toContainText('Approximate pin');
});
