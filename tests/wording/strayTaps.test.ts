import { noteInterruption, noteTyping, pressUnlessStray } from '@Components/ui/strayTaps';

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(10_000));

const finger = (y) => ({ x: 100, y, radius: 32 });

/** Whether the press counts, `ms` after the last event. */
function counts(ms, touch, control) {
  const onPress = jest.fn();
  jest.advanceTimersByTime(ms);
  pressUnlessStray(touch, control, onPress);
  return onPress.mock.calls.length === 1;
}

test('what has come under the finger ignores it for half a second', () => {
  expect(counts(0, finger(100), 'first')).toBe(true);
  expect(counts(150, finger(110), 'second')).toBe(false);
  expect(counts(150, finger(95), 'second')).toBe(false);
  expect(counts(200, finger(100), 'second')).toBe(true);
});

test('the half second starts when the first tap has been drawn', async () => {
  pressUnlessStray(finger(100), 'first', () => jest.advanceTimersByTime(800));
  await Promise.resolve();
  expect(counts(10, finger(100), 'second')).toBe(false);
});

test('quick taps down a list, and on one control, all count', () => {
  expect([100, 176, 252].map((y) => counts(80, finger(y), `row ${y}`))).toEqual([true, true, true]);
  expect([1, 2, 3].map(() => counts(80, finger(30), 'next'))).toEqual([true, true, true]);
});

test('typing between two taps in one place makes the second count', () => {
  counts(0, finger(800), 'add');
  noteTyping();
  expect(counts(100, finger(800), 'save')).toBe(true);
});

test('an interruption ignores a busy hand anywhere, but not a keyboard or a hand at rest', () => {
  noteTyping();
  jest.advanceTimersByTime(300);
  noteInterruption();
  expect(counts(100, finger(700), 'done')).toBe(false);
  expect(counts(0, null, 'done')).toBe(true);
  expect(counts(400, finger(700), 'done')).toBe(true);

  jest.advanceTimersByTime(5000);
  noteInterruption();
  expect(counts(0, finger(700), 'another done')).toBe(true);
});
