import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeOn } from './support/phoneWorld';
import { readScenarios, runScenario } from './support/script';

const scenarios = readScenarios(readFileSync(join(__dirname, 'scenarios.txt'), 'utf8'));

for (const platform of ['memory', 'android', 'ios']) {
  describeOn(platform)(platform, () => {
    for (const scenario of scenarios.filter(({ platforms }) => platforms.includes(platform))) {
      test(scenario.name, () => runScenario(scenario, platform), 60_000);
    }
  });
}
