const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The editor's files load their imports at once, so that loading it ahead of "+" loads all of it.
const blockList = Object.fromEntries(
  ['app/Screens/TaskEditor', 'app/Planner/editing'].flatMap((folder) =>
    readdirSync(join(__dirname, folder), { recursive: true }).map((file) => [
      join(__dirname, folder, file),
      true,
    ]),
  ),
);

// Any other module runs when it is first used, so the phrase parser costs nothing at start-up.
// It stays in the one bundle, which keeps the browser build whole when the network goes.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
