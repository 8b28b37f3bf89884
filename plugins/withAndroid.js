const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withMainActivity,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');

/** Metro needs the network in a development build, so only the release manifest removes it. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** expo-notifications links ShortcutBadger, which asks for these. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withoutBadges = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, BADGE_PERMISSIONS);

const withOfflineRelease = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

/** From Android 12, `allowBackup` no longer covers a transfer to another phone. */
const withoutExtraction = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/planner_no_backup';
    return mod;
  });

const FIRST_UNLOCK = 'app.personalplanner.alarms.FirstUnlock';

/** Edits a generated file once. It throws if Expo's template has changed, so no edit is lost. */
const withEdits = (withFile, marker, edits) => (config) =>
  withFile(config, (mod) => {
    const file = mod.modResults;
    if (file.contents.includes(marker)) return mod;
    for (const [pattern, replacement] of edits) {
      if (!pattern.test(file.contents)) throw new Error(`Cannot find ${pattern} in ${file.path}`);
      file.contents = file.contents.replace(pattern, replacement);
    }
    return mod;
  });

/** An alarm can start the process before the first unlock. React Native and Expo wait for it. */
const withLateStart = withEdits(withMainApplication, FIRST_UNLOCK, [
  [
    /(super\.onCreate\(\)\n)/,
    `$1    ${FIRST_UNLOCK}.runAfter(this, ::startApp)\n  }\n\n  private fun startApp() {\n`,
  ],
  [
    /(super\.onConfigurationChanged\(newConfig\)\n)/,
    `$1    if (${FIRST_UNLOCK}.isPending) return\n`,
  ],
  [/(val reactHost: ReactHost by lazy \{\n)/, `$1    ${FIRST_UNLOCK}.runPending()\n`],
]);

/** The delegate is made in the activity's constructor, ahead of anything else of React Native's. */
const withStartBeforeActivity = withEdits(withMainActivity, FIRST_UNLOCK, [
  [/(fun createReactActivityDelegate\(\).*\{\n)/, `$1    ${FIRST_UNLOCK}.runPending()\n`],
]);

const RELEASE_KEY = `        release {
            def setting = { name -> findProperty(name) ?: System.getenv(name) }
            if (setting('PLANNER_KEYSTORE')) storeFile file(setting('PLANNER_KEYSTORE'))
            storePassword setting('PLANNER_KEYSTORE_PASSWORD')
            keyAlias setting('PLANNER_KEY_ALIAS')
            keyPassword setting('PLANNER_KEY_PASSWORD')
        }
`;

const REQUIRE_KEY = `
gradle.taskGraph.whenReady { graph ->
    def isRelease = ['packageRelease', 'bundleRelease'].any { graph.hasTask("\${project.path}:\${it}".toString()) }
    if (isRelease && android.signingConfigs.release.storeFile == null) {
        throw new GradleException('Set PLANNER_KEYSTORE to sign a release. See docs/android.md.')
    }
}
`;

/** The template signs a release with its debug key, which is the same for everyone. */
const withReleaseSigning = withEdits(withAppBuildGradle, 'PLANNER_KEYSTORE', [
  [/(release \{\n)(?: *\/\/.*\n)*( *signingConfig (?:= )?signingConfigs\.)debug/, '$1$2release'],
  [/(signingConfigs \{\n)/, `$1${RELEASE_KEY}`],
  [/$/, REQUIRE_KEY],
]);

/** List this plugin before the libraries' in app.json: the first listed edits each file last. */
module.exports = (config) =>
  withPlugins(config, [
    withOfflineRelease,
    withoutBadges,
    withoutExtraction,
    withLateStart,
    withStartBeforeActivity,
    withReleaseSigning,
  ]);
