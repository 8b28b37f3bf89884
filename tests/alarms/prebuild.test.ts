import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { projectCopy, ROOT } from './support/prebuild';

const MODULE = 'modules/planner-alarms/android/src/main';
const APP_CLASSES = 'android/app/src/main/java/app/personalplanner/reminders';
const PACKAGE = 'app.personalplanner.alarms';

const { folder: copy, read, autolink, prebuild } = projectCopy();
const short = (name) => name.replace(/^(android|app\.personalplanner)\.(permission|alarms)\./, '');
const nameOf = ({ $ }) => short($['android:name']);

const manifestIn = async (folder) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, 'AndroidManifest.xml')))
    .manifest;

let linked, main, own, libraries;

beforeAll(async () => {
  const [android, community] = await Promise.all([
    autolink('resolve', '--platform', 'android'),
    autolink('react-native-config', '--platform', 'android'),
  ]);
  await prebuild('android');
  linked = android.modules.find(({ packageName }) => packageName === 'planner-alarms');
  main = await manifestIn(join(copy, 'android/app/src/main'));
  own = await manifestIn(join(copy, MODULE));
  const folders = [
    ...android.modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(community.dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main'));
  libraries = await Promise.all(
    folders.filter((folder) => existsSync(join(folder, 'AndroidManifest.xml'))).map(manifestIn),
  );
});

/** Merges as Android's build does: libraries, then the app, then the build type. */
async function permissionsOf(buildType) {
  const top = await manifestIn(join(copy, 'android/app/src', buildType));
  const names = new Set();
  for (const each of [...libraries, main, top].flatMap((m) => m?.['uses-permission'] ?? [])) {
    if (each.$['tools:node'] === 'remove') names.delete(nameOf(each));
    else names.add(nameOf(each));
  }
  return [...names].sort();
}

test('a phone build has its splash screen, and writes only to ignored folders', () => {
  const filesIn = (root, folder) => readdirSync(join(root, folder), { recursive: true }).sort();
  expect(read('android/app/src/main/res/values/styles.xml')).toContain('Theme.BootSplash');
  expect(read('public/index.html')).toBe(readFileSync(join(ROOT, 'public/index.html'), 'utf8'));
  expect(filesIn(copy, 'assets')).toEqual(filesIn(ROOT, 'assets'));
});

describe('Android permissions', () => {
  test('a release build asks only for what alarms need', async () => {
    expect(await permissionsOf('release')).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('a development build can reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('push and badges are removed, since libraries that Gradle fetches would add them', () => {
    const removed = main['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(removed.map(nameOf)).toEqual(
      expect.arrayContaining(['com.google.android.c2dm.permission.RECEIVE', 'READ_APP_BADGE']),
    );
  });

  test('the exact-alarm permission that a person can withdraw ends at API 32', () => {
    const limited = own['uses-permission'].filter(({ $ }) => $['android:maxSdkVersion']);
    expect(limited.map((each) => [nameOf(each), each.$['android:maxSdkVersion']])).toEqual([
      ['SCHEDULE_EXACT_ALARM', '32'],
    ]);
  });
});

describe('Android components', () => {
  const components = () =>
    ['receiver', 'service', 'activity'].flatMap((kind) => own.application[0][kind]);
  const component = (name) => components().find((each) => nameOf(each) === name);

  test('every component is declared, runs before the first unlock, and is not exported', () => {
    const folder = `${MODULE}/java/${PACKAGE.replaceAll('.', '/')}`;
    const classes = readdirSync(join(copy, folder))
      .filter((name) => name.endsWith('.kt'))
      .flatMap((name) => [
        ...read(`${folder}/${name}`).matchAll(
          /^class (\w+) : \w*(?:Receiver|Service|Activity)\(/gm,
        ),
      ])
      .map(([, name]) => [name, 'true', 'false']);
    const declared = components().map((each) => [
      nameOf(each),
      each.$['android:directBootAware'],
      each.$['android:exported'],
    ]);
    expect(declared.sort()).toEqual(classes.sort());
  });

  test('a reboot, an update, a new clock or zone, and a returned permission are all heard', () => {
    expect(component('SystemEventReceiver')['intent-filter'][0].action.map(nameOf)).toEqual([
      'android.intent.action.LOCKED_BOOT_COMPLETED',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
      'android.app.action.APP_BLOCK_STATE_CHANGED',
      'android.app.action.NOTIFICATION_CHANNEL_BLOCK_STATE_CHANGED',
    ]);
  });

  test('only the alarm activity shows over the lock, in a task of its own', () => {
    const activities = [main, ...libraries].flatMap((m) => m?.application?.[0].activity ?? []);
    const overLock = activities.filter(({ $ }) => $['android:showWhenLocked']);
    expect(activities.map(nameOf)).toContain('.MainActivity');
    expect(overLock.map(nameOf)).toEqual(['AlarmActivity']);
    expect(overLock[0].$).toMatchObject({
      'android:excludeFromRecents': 'true',
      'android:launchMode': 'singleInstance',
      'android:taskAffinity': '',
      'android:turnScreenOn': 'true',
    });
    expect(read(`${APP_CLASSES}/MainActivity.kt`)).not.toMatch(/when_?locked/i);
  });

  test("Back reaches the alarm activity's onBackPressed, which predictive back would skip", () => {
    expect(main.application[0].$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('nothing is backed up or moved to another phone', () => {
    const { $ } = main.application[0];
    expect($['android:allowBackup']).toBe('false');
    const rules = read(`${MODULE}/res/${$['android:dataExtractionRules'].slice(1)}.xml`);
    expect(rules).not.toContain('<include');
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules.split(route)[1]).toMatch(
        /exclude domain="root".*exclude domain="file".*"device_root"/s,
      );
    }
  });

  test('the lowest Android version has java.time', () => {
    expect(read('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });
});

test('React Native and Expo wait for the first unlock', () => {
  const application = read(`${APP_CLASSES}/MainApplication.kt`);
  expect(application).toMatch(
    /super.onCreate\(\)\s+\S+FirstUnlock.runAfter\(this, ::startApp\)\s+}/,
  );
  expect(application).toMatch(/fun startApp.*loadReactNative\(this\).*onApplicationCreate/s);
  expect(application).toMatch(/isPending\) return\s+ApplicationLifecycleDispatcher.onConfig/);
  expect(application).toMatch(/by lazy {\s+\S+FirstUnlock.runPending/);
  expect(read(`${APP_CLASSES}/MainActivity.kt`)).toMatch(/runPending\(\)\s+return ReactActivity/);
});

test("a release is signed with the owner's key, and only a debug build with the debug key", () => {
  const gradle = read('android/app/build.gradle');
  const keys = [...gradle.matchAll(/(\w+) {\s+signingConfig signingConfigs.(\w+)/g)];
  expect(keys.map(([, buildType, key]) => `${buildType} ${key}`)).toEqual([
    'debug debug',
    'release release',
  ]);
  expect(gradle).toMatch(/signingConfigs {\s+release {[^]*PLANNER_KEYSTORE/);
});

test('autolinking finds the module', () => {
  expect(linked.projects).toMatchObject([
    { modules: [{ classifier: `${PACKAGE}.PlannerAlarmsModule` }] },
  ]);
});
