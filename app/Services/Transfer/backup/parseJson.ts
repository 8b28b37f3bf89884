import { limitWords } from '@Services/Storage/capacity';
import { messageOf } from '@Utils/text';

import { DAMAGED_CHARACTER } from '../fileTypes';
import { overLimit, Refusal } from '../Refusal';
import { BACKUP_FORMAT } from './format';

// `JSON.parse` can need thirty times a file's size in memory, so the file is measured first.
const DEPTH_LIMIT = 32;
const CONTAINER_LIMIT = 1_000_000;
const FIELD_NAME_LIMIT = 10_000;
const VALUE_LIMIT = 9_000_000;
const TEXT_LIMIT = 5_000_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN, CLOSE] = [...'"\\,:{}'].map((mark) =>
  mark.charCodeAt(0),
);
/** With this bit set, `[` and `]` have the codes of `{` and `}`. */
const BRACE_BIT = 0x20;

/** Whether every bracket and string closes. Throws if the text is past a limit. */
function measure(json: string): boolean {
  let [depth, containers, values, texts] = [0, 0, 0, 0];
  // A hash of the last text tells field names apart without copying them.
  let hash = 0;
  const fieldNames = new Set<number>();
  for (let at = 0; at < json.length; at++) {
    const code = json.charCodeAt(at);
    if (code === QUOTE) {
      if (++texts > TEXT_LIMIT) throw overLimit(limitWords(TEXT_LIMIT, 'pieces of text'));
      hash = 0;
      for (let next; (next = json.charCodeAt(++at)) !== QUOTE;) {
        if (at >= json.length) return false;
        if (next === BACKSLASH) at++;
        hash = (hash * 31 + next) & 0xffffff;
      }
    } else if (code === COMMA) {
      if (++values > VALUE_LIMIT) throw overLimit(limitWords(VALUE_LIMIT, 'values'));
    } else if (code === COLON) {
      if (fieldNames.add(hash).size > FIELD_NAME_LIMIT) {
        throw overLimit(limitWords(FIELD_NAME_LIMIT, 'different field names'));
      }
    } else if ((code | BRACE_BIT) === OPEN) {
      if (++depth > DEPTH_LIMIT) throw overLimit(limitWords(DEPTH_LIMIT, 'levels of nesting'));
      if (++containers > CONTAINER_LIMIT) {
        throw overLimit(limitWords(CONTAINER_LIMIT, 'records and lists'));
      }
    } else if ((code | BRACE_BIT) === CLOSE) depth--;
  }
  return depth <= 0;
}

/** It names our format, or was cut short before it could. */
const looksLikeBackup = (json: string) =>
  json.includes(BACKUP_FORMAT) ||
  (json.length < 100 && `{"format":"${BACKUP_FORMAT}`.startsWith(json.replace(/\s/g, '')));

function refuseDamagedText(json: string): void {
  const damagedAt = json.indexOf(DAMAGED_CHARACTER);
  if (damagedAt < 0) return;
  let line = 0;
  for (let at = 0; at >= 0 && at < damagedAt; at = json.indexOf('\n', at + 1)) line++;
  throw new Refusal(
    'damaged',
    `Line ${line} is not UTF-8 text. Save the file as UTF-8 and try again.`,
  );
}

/** The JSON record in a file that may be a backup. Throws a `Refusal`. */
export function parseJson(text: string): Record<string, unknown> {
  // Trimming also takes off a byte-order mark.
  const json = text.trim();
  if (json === '') throw new Refusal('unknown', 'The file is empty.');
  if (!json.startsWith('{') || !looksLikeBackup(json)) {
    throw new Refusal(
      'unknown',
      'Choose a .json file that Planner exported, or an .ics file from a calendar or to-do app.',
    );
  }
  if (!measure(json)) {
    throw new Refusal('incompleteBackup', 'The file is cut short. Copy or export it again.');
  }
  refuseDamagedText(json);
  try {
    return JSON.parse(json) as Record<string, unknown>;
  } catch (error) {
    const cause = messageOf(error).replace(/\s+/g, ' ');
    throw new Refusal('damaged', `It is not valid JSON (${cause}).`);
  }
}
