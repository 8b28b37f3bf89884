import { describeOn } from './support/phoneWorld';
import { runScenario, scenariosFor } from './support/script';

for (const platform of ['memory', 'android', 'ios']) {
  describeOn(platform)(platform, () => {
    for (const scenario of scenariosFor(platform)) {
      test(scenario.name, () => runScenario(scenario, platform));
    }
  });
}
