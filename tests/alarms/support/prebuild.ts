import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../../..');
const SOURCES = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'public'];

/** A copy of the project in which to generate a native folder. It is removed after the tests. */
export function projectCopy() {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of SOURCES) cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  afterAll(() => rmSync(folder, { recursive: true }));

  async function run(script, options, variables = {}) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
    const command = [join(ROOT, 'node_modules', script), ...options];
    return (await promisify(execFile)(process.execPath, command, { cwd: folder, env })).stdout;
  }

  return {
    folder,
    read: (path) => readFileSync(join(folder, path), 'utf8'),
    autolink: async (...options) =>
      JSON.parse(await run('expo/bin/autolinking', [...options, '--json'])),
    prebuild: (platform, variables) =>
      run('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], variables),
  };
}
