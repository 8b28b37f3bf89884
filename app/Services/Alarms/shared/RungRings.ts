import {
  CLOCK_TRUSTED_MS,
  LEAP_AHEAD_MS,
  ON_TIME_MS,
  REMEMBER_MS,
  SET_BACK_MS,
} from '@Constants/ringing';
import type { Instant } from '@Types/time';

export interface SavedRungRings {
  rung: [key: string, at: Instant][];
  doubted: string[];
  seenAt: Instant | null;
  leaptAt: Instant | null;
}

/**
 * Which rings have rung, by `ringKey`. After the clock leaps, either the old time or the new one is
 * wrong, so nothing is forgotten until the new one has run for a day.
 */
export class RungRings {
  /** Rises with each change that is worth saving. */
  version = 0;

  private readonly rungAt: Map<string, Instant>;
  /** Those that rang at a time which a leap has put back in the future. */
  private doubted: Set<string>;
  private seenAt: Instant | null;
  private leaptAt: Instant | null;

  constructor({ rung, doubted, seenAt = null, leaptAt = null }: Partial<SavedRungRings> = {}) {
    this.rungAt = new Map(rung);
    this.doubted = new Set(doubted);
    this.seenAt = seenAt;
    this.leaptAt = leaptAt;
  }

  saved(): SavedRungRings {
    const { seenAt, leaptAt } = this;
    return { rung: [...this.rungAt], doubted: [...this.doubted], seenAt, leaptAt };
  }

  get trustsClock(): boolean {
    return this.leaptAt === null;
  }

  /** When `follow` must be called to settle a doubt. */
  get wakeAt(): Instant {
    return this.doubted.size > 0 ? (this.leaptAt ?? 0) + CLOCK_TRUSTED_MS : Infinity;
  }

  /** A doubted ring rings again when the clock reaches it, but is not caught up. */
  has(key: string, lateBy = Infinity): boolean {
    return this.rungAt.has(key) && !(this.doubted.has(key) && lateBy <= ON_TIME_MS);
  }

  add(key: string, now: Instant): void {
    this.rungAt.set(key, now);
    this.doubted.delete(key);
    this.version += 1;
  }

  /** Takes in a reading of the clock. Returns whether `has` may now answer differently. */
  follow(now: Instant): boolean {
    const gap = now - (this.seenAt ?? now);
    const hadDoubts = this.doubted.size > 0;
    this.seenAt = now;
    if (gap < -SET_BACK_MS || gap > LEAP_AHEAD_MS) {
      const ahead = [...this.rungAt].filter(([, at]) => at > now + SET_BACK_MS);
      this.doubted = new Set(ahead.map(([key]) => key));
      this.leaptAt = now;
    } else if (this.leaptAt !== null && now >= this.leaptAt + CLOCK_TRUSTED_MS) {
      for (const key of this.doubted) {
        if ((this.rungAt.get(key) ?? now) > now) this.rungAt.delete(key);
      }
      this.doubted.clear();
      this.leaptAt = null;
    } else {
      return false;
    }
    this.version += 1;
    return hadDoubts || this.doubted.size > 0;
  }

  forgetOld(now: Instant): void {
    if (!this.trustsClock) return;
    this.rungAt.forEach((at, key) => at < now - REMEMBER_MS && this.rungAt.delete(key));
  }
}
