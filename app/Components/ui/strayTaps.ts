import type { Touch } from '@Services/Display/touchOf';

/** How long something that has just come under the finger ignores it. */
const GUARD_MS = 500;
/** A hand that touched or typed this recently is probably about to do so again. */
const BUSY_MS = 1500;

let lastPress: { touch: Touch; control: string; at: number } | null = null;
let lastInputAt = -Infinity;
let interruptedAt = -Infinity;

export function noteTouch(): void {
  lastInputAt = performance.now();
}

/** Typing between two taps shows that the second is meant. */
export function noteTyping(): void {
  noteTouch();
  lastPress = null;
}

/** Call when something appears that nobody asked for. A busy hand's next tap was not meant for it. */
export function noteInterruption(): void {
  const now = performance.now();
  if (now - lastInputAt < BUSY_MS) interruptedAt = now;
}

function isStray(touch: Touch, control: string): boolean {
  const now = performance.now();
  if (now - interruptedAt < GUARD_MS) return true;
  if (!lastPress || lastPress.control === control || now - lastPress.at >= GUARD_MS) return false;
  return Math.hypot(touch.x - lastPress.touch.x, touch.y - lastPress.touch.y) <= touch.radius;
}

/**
 * Runs `onPress`, unless the touch is the second half of a double tap whose first half hit another
 * control, or comes straight after an interruption. A press with no touch always runs.
 */
export function pressUnlessStray(touch: Touch | null, control: string, onPress: () => void): void {
  if (touch && isStray(touch, control)) return;
  noteTouch();
  const press = touch && { touch, control, at: lastInputAt };
  lastPress = press;
  onPress();
  // Counted from when React has drawn the result, which on a slow phone can take the whole period.
  if (press) void Promise.resolve().then(() => (press.at = performance.now()));
}
