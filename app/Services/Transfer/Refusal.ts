const HEADLINES = {
  unknown: 'This is not a backup or a calendar file',
  incompleteBackup: 'This backup is incomplete',
  incompleteCalendar: 'This calendar file is incomplete',
  damaged: 'This backup is damaged',
  newer: 'This backup is from a newer version of the app',
  tooLarge: 'This file holds more than Planner can',
};

/** Why a file is not imported: a headline in plain words, and the detail to show beneath it. */
export class Refusal extends Error {
  readonly headline: string;

  constructor(
    kind: keyof typeof HEADLINES,
    readonly detail: string,
  ) {
    super(`${HEADLINES[kind]}. ${detail}`);
    this.headline = HEADLINES[kind];
  }
}

export const overLimit = (limit: string): Refusal =>
  new Refusal('tooLarge', `The limit is ${limit}.`);
