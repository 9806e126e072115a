import { runSimulation } from './simulation/runSimulation';
import { getApiUrl } from './support/devServer';

test.each([1, 2, 3, 4, 5])('converges and loses no edit with seed %d', async (seed) => {
  const report = await runSimulation(getApiUrl(), seed);

  expect(report).toMatchObject({ divergences: [], lostEdits: [], ruleViolations: [] });
});
