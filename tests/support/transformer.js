// SWC compiles React Native many times faster than Babel, and a fresh clone compiles all of it.
const { extname, join } = require('node:path');

const swcJest = require('@swc/jest');

const TESTS = join(__dirname, '..');
const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
const PARSERS = { '.ts': { syntax: 'typescript' }, '.tsx': { syntax: 'typescript', tsx: true } };

/** Only Babel's plugin can turn the app's animations into worklets. */
const hasWorklets = (source, path) =>
  !path.includes('node_modules') && source.includes("from 'react-native-reanimated'");

const babelFor = (platform) =>
  require('babel-jest').createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  });

function swcFor(path, platform) {
  const parser = PARSERS[extname(path)] ?? FLOW;
  const globals = { envs: [], vars: { 'process.env.EXPO_OS': `'${platform}'` } };
  return swcJest.createTransformer({
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // In Flow, a field with no value only declares a type.
        useDefineForClassFields: parser !== FLOW,
        optimizer: platform && { simplify: false, globals },
      },
    },
    // As on a phone (see metro.config.js), a module runs when it is first used.
    module: { lazy: platform && !path.startsWith(TESTS) && { patterns: ['.'] } },
  });
}

/** Without a `platform`, the code is for plain Node. */
exports.createTransformer = ({ platform } = {}) => {
  const compilerOf = (source, path) =>
    hasWorklets(source, path) ? babelFor(platform) : swcFor(path, platform);
  return {
    getCacheKey: (...file) => compilerOf(...file).getCacheKey(...file),
    process: (...file) => compilerOf(...file).process(...file),
  };
};
