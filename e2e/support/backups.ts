export const COLOURS = {
  Red: '#FD4E43',
  Orange: '#DF7805',
  Gold: '#A28D0A',
  Green: '#0AA804',
  Teal: '#07A496',
  Blue: '#119DDC',
  Indigo: '#7C81E9',
  Purple: '#DA4FFB',
  Pink: '#FF3F92',
  Grey: '#8B8B8D',
};

export const task = (title, startAt, fields = {}) => ({
  id: title,
  title,
  notes: null,
  startAt,
  timezone: 'Europe/London',
  colour: COLOURS.Indigo,
  repeat: 'none',
  repeatUntil: null,
  fullScreen: false,
  createdAt: '2020-01-01T00:00:00.000Z',
  updatedAt: '2020-01-01T00:00:00.000Z',
  deletedAt: null,
  ...fields,
});

export const state = (taskId, occurrenceAt, status, fields = {}) => ({
  id: `${taskId}-${occurrenceAt}`,
  taskId,
  occurrenceAt,
  status,
  snoozedUntil: null,
  completedAt: status === 'done' ? `${occurrenceAt}:00.000Z` : null,
  overrideTitle: null,
  overrideAt: null,
  ...fields,
});

export const backup = (tasks, occurrenceStates = [], settings = {}) => ({
  format: 'personal-planner-reminders',
  version: 1,
  exportedAt: '2027-01-06T10:20:00.000Z',
  tasks,
  occurrenceStates,
  settings: {
    theme: 'system',
    snoozeMinutes: 10,
    defaultColour: COLOURS.Indigo,
    weekStart: 'mon',
    fullScreenDefault: false,
    sound: true,
    vibrate: true,
    onboardingDone: true,
    ...settings,
  },
});

export const daysAfter = (time, days) =>
  new Date(Date.parse(`${time}Z`) + days * 86_400_000).toISOString().slice(0, 16);

/** A version 2 file. Its tasks repeat by `recurrence`, not by `repeat`. */
export const backupV2 = (tasks, occurrenceStates, settings) => ({
  ...backup(
    tasks.map(({ repeat, repeatUntil, ...fields }) => fields),
    occurrenceStates,
    settings,
  ),
  version: 2,
});
