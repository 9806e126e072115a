import type { AppDriver } from './AppDriver';

export async function openInsights(app: AppDriver) {
  await app.openDestination('Pipeline');
  await app.main.getByRole('tab', { name: 'Insights' }).click();
}
