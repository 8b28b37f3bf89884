import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useColourName } from '@Components/Colours/useColourName';
import { rowStyles } from '@Components/Occurrences/rowStyles';
import { AppPressable } from '@Components/ui/AppPressable';
import { Icon } from '@Components/ui/Icon';
import { GUTTER } from '@Constants/theme';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTheme } from '@Hooks/useTheme';
import { titleOf } from '@Planner/occurrences';
import { type Clue, clueOf, type SearchEntry } from '@Planner/queries/search';
import { lastDoneOf, nextOpenOf } from '@Planner/queries/seriesRecord';
import { isRepeating } from '@Planner/recurrence';
import type { Formats } from '@Planner/text/formats';
import { doneDayWords, nextWords } from '@Planner/text/seriesWords';
import { dateWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import type { Day, Moment } from '@Types/time';
import { quoted } from '@Utils/text';

function clueWords(clue: Clue | null, today: Day, formats: Formats): string | undefined {
  if (!clue) return undefined;
  if ('notes' in clue) return clue.notes;
  if ('otherTitle' in clue) return `Also called ${quoted(clue.otherTitle)}`;
  return `${quoted(titleOf(clue.renamed))} on ${dateWords(dayOf(clue.renamed.dueAt), today, formats)}`;
}

/** Its next ring and its last Done. Only here does Search read history, for the cards on show. */
function standingWords({ parts, task }: SearchEntry, now: Moment, formats: Formats): string {
  const next = nextOpenOf(parts, now);
  const done = lastDoneOf(parts, now.zone);
  const lines = next ? [nextWords(next, now, formats)] : [];
  if (done) {
    lines.push(
      `${next || isRepeating(task) ? 'Last done' : 'Done'} ${doneDayWords(done, now, formats)}`,
    );
  }
  return lines.join('\n') || `Not done | ${dateWords(dayOf(task.startAt), now.day, formats)}`;
}

interface CardProps {
  entry: SearchEntry;
  clue: string | undefined;
  now: Moment;
  formats: Formats;
  onOpen: (seriesId: string) => void;
}

const Card = memo(function Card({ entry, clue, now, formats, onOpen }: CardProps) {
  const { task, group } = entry;
  const { styles: row, iconColour } = rowStyles(task.colour, false, useTheme());
  const colourName = useColourName()(task.colour);
  const standing = useMemo(() => standingWords(entry, now, formats), [entry, now, formats]);
  return (
    <View testID="search-result" style={row.card}>
      <AppPressable
        identity={task.seriesId}
        onPress={() => onOpen(task.seriesId)}
        style={[row.body, styles.body]}
      >
        <View style={row.dot} />
        <View style={styles.heading}>
          <Text numberOfLines={2} style={[row.title, styles.fitted]}>
            {task.title}
          </Text>
          <Text numberOfLines={1} style={[row.detail, styles.fitted]}>
            {group === 'repeating' && <Icon name="repeat" size={14} colour={iconColour} />}
            {` ${colourName}`}
          </Text>
        </View>
        <Text style={row.detail}>{standing}</Text>
        {clue !== undefined && (
          <Text numberOfLines={2} style={row.remark}>
            {clue}
          </Text>
        )}
      </AppPressable>
    </View>
  );
});

type Props = Pick<CardProps, 'entry' | 'onOpen'> & { query: string };

/** A keystroke draws the card again only if it changes the task or the line that was found. */
export function ResultCard({ entry, query, onOpen }: Props) {
  const formats = useFormats();
  const now = usePlanner((state) => state.now);
  const clue = clueWords(clueOf(entry, query), now.day, formats);
  return <Card entry={entry} clue={clue} now={now} formats={formats} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  body: { paddingRight: GUTTER },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GUTTER,
  },
  fitted: { maxWidth: '100%' },
});
