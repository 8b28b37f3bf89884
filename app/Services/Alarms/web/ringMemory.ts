import { ignoreErrors, type KeyValue } from '@Services/Storage/keyValue';
import type { Alert } from '@Types/alarms';

import { AlertList, type AlertRecord } from '../shared/AlertList';
import type { RingMemory } from '../shared/RingEngine';
import { RungRings } from '../shared/RungRings';

// What has rung is stored, so that a reload or another tab neither rings it again nor loses its card.
const MEMORY_KEY = 'memory';

/** Release 1.0.0 stored bare alerts. The first top-up fills in the rest of their rings. */
const recordOfOldAlert = ({ takesScreen, shownAt, ...ring }: Alert): AlertRecord => ({
  ring: {
    ...ring,
    kind: ring.snoozedUntil === null ? 'due' : 'snooze',
    leadMinutes: 0,
    notes: null,
    againMinutes: null,
  },
  shownAt,
  againCount: 0,
  againAt: null,
  queuedAt: null,
  turnStartedAt: null,
  swiped: false,
  withdrawnAt: null,
});

/** Empty if it is missing or damaged. */
export function readMemory(store: KeyValue): Partial<RingMemory> {
  try {
    const stored = JSON.parse(store.getString(MEMORY_KEY) ?? '') as RingMemory & {
      shown?: Alert[];
    };
    const alerts = new AlertList(stored.shown?.map(recordOfOldAlert) ?? stored.alerts);
    return { ...new RungRings(stored).saved(), alerts: alerts.all() };
  } catch {
    return {};
  }
}

export function writeMemory(store: KeyValue, memory: RingMemory): void {
  ignoreErrors(() => store.set(MEMORY_KEY, JSON.stringify(memory)));
}
