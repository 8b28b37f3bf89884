import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FRAME_WIDTH, GUTTER, PILL } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';

import { AppText } from './AppText';

interface Props {
  title: string;
  /** Absent while the sheet must stay. */
  onClose?: () => void;
  /** For a sheet with a text field, which must stay above the keyboard. */
  tall?: boolean;
  children: ReactNode;
}

const OPENING = { duration: 200 };
const TALL = { snapPoints: ['85%'], enableDynamicSizing: false };

// The library's own parts call themselves sliders to a screen reader.
const UNSPOKEN = { accessible: null, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNSPOKEN}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet, open for as long as it is rendered. A full-screen alarm closes it. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const ringing = usePlanner(isRinging);
  // Closed rather than hidden: on Android, a sheet that came back could show over the lock screen.
  useEffect(() => {
    if (ringing) onClose?.();
  }, [ringing, onClose]);
  if (ringing) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <GestureHandlerRootView style={styles.frame}>
        <BottomSheet
          {...UNSPOKEN}
          {...(tall && TALL)}
          topInset={top}
          enableContentPanningGesture={false}
          // Room for over-dragging would let a browser scroll the sheet off its seat.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animationConfigs={OPENING}
          enablePanDownToClose={onClose !== undefined}
          onClose={onClose}
          backdropComponent={onClose && Backdrop}
          backgroundComponent={Ground}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + GUTTER }]}>
              <AppText role="heading" size="title" strong>
                {title}
              </AppText>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH + 20, alignSelf: 'center' },
  ground: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: theme.background,
    boxShadow: `0 0 24px ${theme.shadow}`,
  },
  handle: {
    width: 40,
    height: 4,
    margin: 10,
    alignSelf: 'center',
    borderRadius: PILL,
    backgroundColor: theme.line,
  },
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 4 },
}));
