import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { Icon } from '@Components/ui/Icon';
import { layout } from '@Components/ui/layout';
import { usePlanner } from '@Hooks/usePlanner';
import { useFormats, useTints } from '@Hooks/useTheme';
import { longDayWords } from '@Planner/text/wording';
import { dayOf } from '@Planner/time';
import type { Alert } from '@Types/alarms';

/** Below this, the picture gives its room to the words. */
const TALL_SCREEN = 720;
const LONG_TITLE = 36;

/** What is ringing. It scrolls, so that long words never push the buttons off the screen. */
export function AlarmFace({ alert, position }: { alert: Alert; position: string | null }) {
  const formats = useFormats();
  const today = usePlanner((state) => state.now.day);
  const { fill, onFill } = useTints(alert.colour);
  const isLong = alert.title.length > LONG_TITLE;
  const hasRoom = useWindowDimensions().height >= TALL_SCREEN || !(isLong || alert.notes);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View role="alert" style={[layout.centre, styles.face]}>
        {position !== null && (
          <AppText strong colour={onFill}>
            {position}
          </AppText>
        )}
        {hasRoom && (
          <View style={[layout.centre, styles.tile, { backgroundColor: onFill }]}>
            <Icon name="alarm" size={42} colour={fill} />
          </View>
        )}
        <AppText size="clock" strong centred colour={onFill} maxScale={1}>
          {formats.time(alert.dueAt)}
        </AppText>
        <AppText size="heading" centred colour={onFill} maxScale={1.3}>
          {longDayWords(dayOf(alert.dueAt), today, formats)}
        </AppText>
        <AppText
          role="heading"
          size={isLong ? 'display' : 'figure'}
          strong
          centred
          colour={onFill}
          maxScale={1.3}
          style={styles.words}
        >
          {alert.title}
        </AppText>
        {alert.notes !== null && (
          <AppText centred colour={onFill} style={styles.words}>
            {alert.notes}
          </AppText>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  face: { gap: 4, paddingVertical: 12 },
  tile: { width: 80, height: 80, marginVertical: 16, borderRadius: 24 },
  words: { marginTop: 12, maxWidth: '100%' },
});
