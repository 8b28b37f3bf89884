import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import ts from 'typescript';

const ROOT = join(__dirname, '../..');
const MODULE = 'modules/planner-alarms';
const KOTLIN = `${MODULE}/android/src/main/java/app/personalplanner/alarms`;

const read = (path) => readFileSync(join(ROOT, path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const types = ts.createSourceFile(
  'types.ts',
  ['common', 'android'].map((name) => read(`${MODULE}/src/${name}.ts`)).join(''),
  ts.ScriptTarget.Latest,
  true,
);

const methodsOf = (...names) =>
  types.statements
    .filter(({ name }) => names.includes(name?.text))
    .flatMap(({ members }) => [...members]);

/** "async cancel/1": whether it returns a promise, its name and how many arguments it takes. */
const signature = (isAsync, name, count) => `${isAsync ? 'async ' : ''}${name}/${count}`;

function nativeSignatures(source) {
  const definitions = /(Async)?Function(?:<.*?>)?\("(\w+)"\) \{(?: (\w+: .*?) ->)?/g;
  return [...source.matchAll(definitions)].map(([, isAsync, name, parameters = '']) =>
    signature(isAsync, name, found(parameters, /(\w+): /g).length),
  );
}

describe('AndroidAlarms and its native definition', () => {
  const source = read(`${KOTLIN}/PlannerAlarmsModule.kt`);
  const methods = methodsOf('CommonAlarms', 'AndroidAlarms');
  const listen = methods.find((method) => method.name.text === 'addListener');

  test('agree on the module', () => {
    expect(found(source, /Name\("(\w+)"\)/g)).toEqual(
      found(read(`${MODULE}/index.ts`), /requireNativeModule<.*>\('(\w+)'\)/g),
    );
  });

  test('agree on every function', () => {
    const declared = methods
      .filter((method) => method !== listen)
      .map(({ name, type, parameters }) =>
        signature(type.getText().startsWith('Promise'), name.text, parameters.length),
      );
    expect(nativeSignatures(source).sort()).toEqual(declared.sort());
  });

  test('agree on the event', () => {
    const event = listen.parameters[0].type.literal.text;
    expect(found(source, /Events\("(\w+)"\)/g)).toEqual([event]);
    expect(found(source, /sendEvent\("(\w+)"/g)).toEqual([event]);
  });
});

const alarmTypes = read('app/Types/permissions.ts');

test('Android reports every field of the permission state', () => {
  const [state] = found(alarmTypes, /interface PermissionState \{(.*?)\n\}/gs);
  expect(['notifications', ...found(read(`${KOTLIN}/Health.kt`), /"(\w+)" to /g)]).toEqual(
    found(state, /^ {2}(\w+):/gm),
  );
});

test("Android knows every system page, but for those that are the app's own", () => {
  const [pages] = found(alarmTypes, /type SystemSetting =(.*);/gs);
  expect(
    [...found(read(`${KOTLIN}/Health.kt`), /setting == "(\w+)"/g), 'battery', 'hibernation'].sort(),
  ).toEqual(found(pages, /'(\w+)'/g).sort());
});

test('every Android resource that is named exists, and none is unused', () => {
  const filesIn = (folder) => readdirSync(join(ROOT, folder)).filter((name) => name.includes('.'));
  const resources = `${MODULE}/android/src/main/res`;
  const texts = read(`${resources}/values/strings.xml`).matchAll(/<(\w+) name="(\w+)"/g);
  const layout = read(`${resources}/layout/planner_alarm.xml`);
  const defined = [
    ...[...texts].map(([, kind, name]) => `${kind}.${name}`),
    ...found(layout, /@\+(id\/\w+)/g),
    ...['drawable', 'layout', 'raw'].flatMap((kind) =>
      filesIn(`${resources}/${kind}`).map((name) => `${kind}.${name.split('.')[0]}`),
    ),
  ];
  const kotlin = filesIn(KOTLIN).map((name) => read(`${KOTLIN}/${name}`));
  const named = [
    ...found(kotlin.join(), /\bR\.(\w+\.\w+)/g),
    ...found(layout, /@(drawable\/\w+)/g),
  ];
  const asSet = (names) => new Set(names.map((name) => name.replace('/', '.')));
  expect(asSet(named)).toEqual(asSet(defined));
});

test("the lock screen's typefaces are among the assets that the module packs", () => {
  const [folder] = found(read(`${MODULE}/android/build.gradle`), /assets.srcDir '(.*)'/g);
  const fonts = found(read(`${KOTLIN}/AlarmView.kt`), /"(\S+\.ttf)"/g);
  const packed = readdirSync(join(ROOT, MODULE, 'android', folder));
  expect(fonts.filter((name) => packed.includes(name))).toHaveLength(2);
});
