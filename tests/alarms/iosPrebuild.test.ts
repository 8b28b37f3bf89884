import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { projectCopy } from './support/prebuild';

const MODULE = 'modules/planner-alarms/ios';
const { folder, read, autolink, prebuild } = projectCopy();
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first);
const entitlements = () => found(read('ios/Planner/Planner.entitlements'), /<key>(.*)<\/key>/g);
const info = () => read('ios/Planner/Info.plist');

beforeAll(() => prebuild('ios'));

test('the app is entitled to time-sensitive notifications and not to push', () => {
  expect(entitlements()).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
  expect(info()).not.toContain('remote-notification');
});

test('it says why it uses AlarmKit and links Photos', () => {
  expect(found(info(), /<key>(\w+UsageDescription)<\/key>\s*<string>\w/g)).toEqual(
    expect.arrayContaining(['NSAlarmKitUsageDescription', 'NSPhotoLibraryUsageDescription']),
  );
});

test('it starts from a scene, without which a build from Xcode 27 crashes at launch', () => {
  expect(info()).toMatch(/UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</s);
  const delegate = read('ios/Planner/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).toContain('RNBootSplash.initWithStoryboard');
  expect(delegate).not.toContain('startReactNative');
});

test("it may run Expo's background task and the module's own", () => {
  const listUnder = (key) => found(info().split(key)[1].split('</array>')[0], /<string>(.*)</g);
  expect(listUnder('BGTaskSchedulerPermittedIdentifiers').sort()).toEqual([
    ...found(read(`${MODULE}/BackgroundRefill.swift`), /identifier = "(.*)"/g),
    'com.expo.modules.backgroundtask.processing',
  ]);
  expect(listUnder('UIBackgroundModes').sort()).toEqual(['fetch', 'processing']);
});

test('each sound that the Swift names is in the app, and is under 30 seconds', () => {
  const sounds = found(read(`${MODULE}/Core/Phone.swift`), /"(\w+\.wav)"/g).map((name) => {
    expect(read('ios/Planner.xcodeproj/project.pbxproj')).toContain(`${name} in Resources`);
    const wav = readFileSync(join(folder, 'ios/Planner', name));
    const samples = wav.subarray(44);
    expect([wav.toString('ascii', 36, 40), wav.readUInt32LE(40)]).toEqual(['data', samples.length]);
    return [Math.ceil(samples.length / wav.readUInt32LE(28)), samples.some(Boolean)];
  });
  expect(sounds).toEqual([
    [29, true],
    [1, false],
  ]);
});

test('the folder in which MMKV stores is kept out of iCloud', () => {
  expect(read('node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift')).toMatch(
    /documentDirectory.*"mmkv"/s,
  );
  expect(read(`${MODULE}/PlannerAlarmsSubscriber.swift`)).toMatch(
    /createOutsideBackup\(URL.documentsDirectory.appendingPathComponent\("mmkv"\)\)/,
  );
});

test('autolinking finds the module, which has the functions that TypeScript calls', async () => {
  const { modules } = await autolink('resolve', '--platform', 'apple');
  expect(modules.find(({ packageName }) => packageName === 'planner-alarms')).toMatchObject({
    pods: [{ podName: 'PlannerAlarms' }],
    modules: [{ class: 'PlannerAlarmsModule' }],
    appDelegateSubscribers: ['PlannerAlarmsSubscriber'],
  });
  expect(found(read(`${MODULE}/PlannerAlarmsModule.swift`), /^ +(\w+\("\w+")/gm)).toEqual([
    'Name("PlannerAlarms"',
    'Events("onChange"',
    'Function("zoneId"',
    'Function("zoneOffset"',
    'AsyncFunction("run"',
  ]);
});

test('FREE_APPLE_ID leaves no entitlement', async () => {
  await prebuild('ios', { FREE_APPLE_ID: '1' });
  expect(entitlements()).toEqual([]);
});
