import { REMEMBER_MS } from '@Constants/ringing';
import { ringKey } from '@Planner/reminders/rings';
import type { KeyValue } from '@Services/Storage/keyValue';
import type { Instant } from '@Types/time';

import type { Slot } from './slots';

const PREFIX = 'ring/';

/** The same for every part of a series, so that splitting one rings nothing again. */
export const ledgerKey = (slot: Slot): string =>
  PREFIX + ringKey({ ...slot, taskId: slot.seriesId });

/**
 * When each ring that iOS was given is due. No app code runs at delivery, so a ring that is listed
 * here, is past its time and is no longer pending is how we know that it rang.
 */
export class RingLedger {
  constructor(private readonly store: KeyValue) {}

  dueAt(slot: Slot): Instant | undefined {
    const text = this.store.getString(ledgerKey(slot));
    return text === undefined ? undefined : Number(text);
  }

  note(slot: Slot, dueAt: Instant): void {
    if (this.dueAt(slot) !== dueAt) this.store.set(ledgerKey(slot), String(dueAt));
  }

  strike(slot: Slot): void {
    this.store.remove(ledgerKey(slot));
  }

  /** Forgets what can no longer ring again as of `instant`. */
  prune(instant: Instant): void {
    for (const key of this.store.getAllKeys()) {
      const isOld = Number(this.store.getString(key)) < instant - REMEMBER_MS;
      if (key.startsWith(PREFIX) && isOld) this.store.remove(key);
    }
  }
}
