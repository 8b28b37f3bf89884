// Writes the alarm tone that both phones play: a rising four-note chime, repeated.
import { writeFileSync } from 'node:fs';

const FILE = 'modules/planner-alarms/android/src/main/res/raw/planner_alarm.wav';
const SAMPLE_RATE = 16_000;
const BAR_SECONDS = 2.4;
/** 28.8 s in all: iOS replaces a sound of 30 s or more with its default. */
const BARS = 12;
const PEAK = 0.9 * 0x7fff;

/** A5, C#6, E6 and A6, which a small speaker plays loudly. */
const PITCHES = [880, 1108.73, 1318.51, 1760];
const NOTES = [0, 0.8].flatMap((start) =>
  PITCHES.map((hertz, index) => ({ hertz, start: start + index * 0.16 })),
);

function note({ hertz, start }, time) {
  const age = time - start;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const envelope = Math.min(1, age / 0.005) * Math.exp(-6 * age);
  return envelope * (Math.sin(phase) + 0.35 * Math.sin(2 * phase) + 0.12 * Math.sin(3 * phase));
}

const bar = Array.from({ length: BAR_SECONDS * SAMPLE_RATE }, (_, index) =>
  NOTES.reduce((sum, each) => sum + note(each, index / SAMPLE_RATE), 0),
);
const loudest = bar.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const samples = Buffer.alloc(bar.length * 2);
bar.forEach((sample, index) =>
  samples.writeInt16LE(Math.round((sample / loudest) * PEAK), index * 2),
);

/** The header of a mono, 16-bit linear PCM file. */
function wavHeader(byteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + byteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(byteCount, 40);
  return header;
}

writeFileSync(
  FILE,
  Buffer.concat([wavHeader(samples.length * BARS), ...Array(BARS).fill(samples)]),
);
