import { resolveCurrency } from './insightsFilter';

test.each([
  ['the selected currency', 'USD', ['EUR', 'USD'], 'USD'],
  ['the workspace currency when the selected one has no deals', 'USD', ['CHF', 'EUR'], 'EUR'],
  ['another currency when the workspace currency has no deals', null, ['CHF'], 'CHF'],
  ['the workspace currency when there are no deals', null, [], 'EUR'],
])('resolves to %s', (_name, selectedCurrency, dealCurrencies, expectedCurrency) => {
  expect(resolveCurrency(selectedCurrency, 'EUR', dealCurrencies)).toBe(expectedCurrency);
});
