import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** The module's plain Kotlin with Bridge.kt, as `.ci/kotlin` compiles it. */
export const KOTLIN_JAR = process.env.ALARM_CORE_JAR;

// The codec of BridgeMap.kt.
const [NULL, BOOLEAN, NUMBER, TEXT, LIST, OBJECT] = [0, 1, 2, 3, 4, 5];

function header(tag, count) {
  const bytes = Buffer.alloc(5, tag);
  bytes.writeInt32BE(count, 1);
  return bytes;
}

function encode(value) {
  if (value === null) return [Buffer.of(NULL)];
  if (typeof value === 'boolean') return [Buffer.of(BOOLEAN, Number(value))];
  if (typeof value === 'string') {
    return [header(TEXT, value.length), Buffer.from(value, 'utf16le').swap16()];
  }
  if (typeof value === 'number') {
    const bytes = Buffer.alloc(9, NUMBER);
    bytes.writeDoubleBE(value, 1);
    return [bytes];
  }
  if (Array.isArray(value)) return [header(LIST, value.length), ...value.flatMap(encode)];
  const entries = Object.entries(value);
  return [header(OBJECT, entries.length), ...entries.flat().flatMap(encode)];
}

function decode(bytes) {
  let offset = 0;
  const take = (length) => bytes.subarray(offset, (offset += length));
  const read = () => {
    const [tag] = take(1);
    if (tag === NULL) return null;
    if (tag === BOOLEAN) return take(1)[0] === 1;
    if (tag === NUMBER) return take(8).readDoubleBE();
    const length = take(4).readInt32BE();
    if (tag === TEXT)
      return take(2 * length)
        .swap16()
        .toString('utf16le');
    if (tag === LIST) return Array.from({ length }, read);
    return Object.fromEntries(Array.from({ length }, () => [read(), read()]));
  };
  return read();
}

let child = null;
const waiting = [];

function start() {
  child = spawn(
    'java',
    ['-XX:+UseSerialGC', '-cp', KOTLIN_JAR, 'app.personalplanner.alarms.core.BridgeKt'],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  createInterface({ input: child.stdout }).on('line', (line) =>
    waiting.shift().resolve(decode(Buffer.from(line, 'base64'))),
  );
  child.on('close', () => waiting.splice(0).forEach(({ reject }) => reject(new Error('No JVM'))));
}

/** Replies come in the order of the calls. */
export function callJvm(call) {
  if (!child) start();
  child.stdin.write(`${Buffer.concat(encode(call)).toString('base64')}\n`);
  return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
}

afterAll(() => void child?.stdin.end());
