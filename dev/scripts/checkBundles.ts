import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_ONLY_SOURCE = /^\/?(dev|e2e|benchmarks)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources,
    );

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the source maps in ${bundleDirectory} do not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => DEV_ONLY_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
