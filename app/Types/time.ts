/** A number that arithmetic can produce, but that cannot be mistaken for another unit. */
type Unit<Name extends string> = number & { readonly unit?: Name };

/** A wall-clock time with no zone: minutes since 1970-01-01T00:00. */
export type WallTime = Unit<'wall-clock minutes'>;

/** A calendar date with no zone: days since 1970-01-01. */
export type Day = Unit<'days'>;

/** A calendar month: months since January 1970. */
export type Month = Unit<'months'>;

/** A point in real time: milliseconds since the Unix epoch. */
export type Instant = Unit<'epoch milliseconds'>;

export interface Zone {
  id: string;
  /** Minutes ahead of UTC. */
  offsetAt(instant: Instant): number;
}

/** One reading of the clock. */
export interface Moment {
  instant: Instant;
  wall: WallTime;
  day: Day;
  zone: Zone;
}

export interface Clock {
  now(): Moment;
}
