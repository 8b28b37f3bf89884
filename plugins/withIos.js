const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  IOSConfig,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

const TONE = 'modules/planner-alarms/android/src/main/res/raw/planner_alarm.wav';
const WAV_HEADER_BYTES = 44;
const TIME_SENSITIVE = 'com.apple.developer.usernotifications.time-sensitive';
/** BackgroundRefill.swift registers it. */
const REFILL_TASK = 'app.personalplanner.alarms.refill';

const including = (list = [], item) => [...new Set([...list, item])];

const withEntitlements = (config) =>
  withEntitlementsPlist(config, (mod) => {
    // expo-notifications adds this even to an app with only local notifications.
    delete mod.modResults['aps-environment'];
    // A free Apple ID cannot sign this one.
    if (process.env.FREE_APPLE_ID === '1') delete mod.modResults[TIME_SENSITIVE];
    else mod.modResults[TIME_SENSITIVE] = true;
    return mod;
  });

const withInfo = (config) =>
  withInfoPlist(config, (mod) => {
    const info = mod.modResults;
    info.NSAlarmKitUsageDescription =
      'Full-screen reminders ring as alarms, even in silent mode or a Focus.';
    // react-native-share links Photos, and Apple refuses an upload that does so without this.
    info.NSPhotoLibraryUsageDescription =
      'The share sheet for your exports can reach Photos. This app never reads your photos.';
    info.UIBackgroundModes = including(info.UIBackgroundModes, 'fetch');
    info.BGTaskSchedulerPermittedIdentifiers = including(
      info.BGTaskSchedulerPermittedIdentifiers,
      REFILL_TASK,
    );
    return mod;
  });

/** The first second of a plain WAV file, with its samples at zero. */
function silenceLike(wav) {
  const bytesPerSecond = wav.readUInt32LE(28);
  const silence = Buffer.alloc(WAV_HEADER_BYTES + bytesPerSecond);
  wav.copy(silence, 0, 0, WAV_HEADER_BYTES);
  silence.writeUInt32LE(silence.length - 8, 4);
  silence.writeUInt32LE(bytesPerSecond, WAV_HEADER_BYTES - 4);
  return silence;
}

/** The files that `Sound` in Phone.swift names. */
const withSounds = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    const tone = readFileSync(join(projectRoot, TONE));
    const sounds = { 'planner_alarm.wav': tone, 'planner_silence.wav': silenceLike(tone) };
    for (const [name, bytes] of Object.entries(sounds)) {
      const filepath = `${projectName}/${name}`;
      writeFileSync(join(platformProjectRoot, filepath), bytes);
      if (mod.modResults.hasFile(filepath)) continue;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });

/** List this plugin before the libraries' in app.json: the first listed edits each file last. */
module.exports = (config) => withPlugins(config, [withEntitlements, withInfo, withSounds]);
