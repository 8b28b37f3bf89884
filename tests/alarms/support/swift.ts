import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** The module's Swift core with Checks/Bridge, as `.ci/swift` compiles it. */
export const SWIFT_BRIDGE = process.env.SWIFT_BRIDGE;

let child = null;
/** The first is under way. Like the glue, the bridge takes one call at a time. */
const calls = [];

const write = (message) => child.stdin.write(`${JSON.stringify(message)}\n`);

function receive(line) {
  const { ask, argument, result, error } = JSON.parse(line);
  if (ask) return write(calls[0].answer(ask, argument));
  const { resolve, reject } = calls.shift();
  if (calls.length > 0) write(calls[0].call);
  return error ? reject(new Error(error)) : resolve(result);
}

function start() {
  child = spawn(SWIFT_BRIDGE, { stdio: ['pipe', 'pipe', 'inherit'] });
  createInterface({ input: child.stdout }).on('line', receive);
  child.on('close', () => {
    child = null;
    calls.splice(0).forEach(({ reject }) => reject(new Error('The Swift bridge has ended')));
  });
}

/** `answer` replies to whatever the core asks of the phone on the way. */
export function callSwift(call, answer) {
  if (!child) start();
  return new Promise((resolve, reject) => {
    if (calls.push({ call, answer, resolve, reject }) === 1) write(call);
  });
}

afterAll(() => void child?.stdin.end());
