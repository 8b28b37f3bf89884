import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, RADIUS, TAB_BAR_ROOM, THEMES, TOUCH } from '@Constants/theme';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';
import { planner } from '@Stores/planner';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { attempt, type ToastKind } from './toast';

/** A toast is dark in both themes. */
const { dark } = THEMES;
const ICONS: Record<ToastKind, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

function Toast({ text, before, after }: { text: string; before?: ReactNode; after?: ReactNode }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <FadeIn role="alert" style={[styles.toast, !after && styles.untouchable]}>
      {before}
      <AppText size="small" tone="white" numberOfLines={after ? 2 : undefined} style={styles.text}>
        {text}
      </AppText>
      {after}
    </FadeIn>
  );
}

function Flash({ message }: MessageComponentProps) {
  const kind = message.type as ToastKind;
  return <Toast text={message.message} before={<Icon name={ICONS[kind]} colour={dark[kind]} />} />;
}

const MESSAGES = (
  <View>
    <FlashMessage position="bottom" animated={false} MessageComponent={Flash} />
  </View>
);

/** Messages, above an Undo that no message can push away. */
export function Toasts() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The change is drawn first, and the offer to undo it a frame later.
  const offered = usePlanner((state) => state.undoMessage);
  const drawn = useDeferredValue(offered);
  const undoMessage = offered === null ? null : drawn;
  const isHidden = usePlanner(isRinging);
  return (
    <View style={[styles.toasts, { bottom: bottom + TAB_BAR_ROOM }, isHidden && styles.hidden]}>
      {MESSAGES}
      {undoMessage !== null && (
        <Toast
          text={undoMessage}
          after={
            <AppPressable style={layout.centre} onPress={() => attempt(planner().undo)}>
              <AppText strong colour={dark.accentText}>
                Undo
              </AppText>
            </AppPressable>
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  toasts: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  toast: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: GAP,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    backgroundColor: theme.toast,
    boxShadow: `0 4px 16px ${theme.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, marginVertical: 10 },
}));
