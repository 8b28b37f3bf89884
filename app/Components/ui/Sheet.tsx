import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { FRAME_WIDTH, GAP, GUTTER, PILL } from '@Constants/theme';
import { isRinging, usePlanner } from '@Hooks/usePlanner';
import { themedStyles } from '@Hooks/useTheme';
import { touchOf } from '@Services/Display/touchOf';

import { AppText } from './AppText';
import { layout } from './layout';
import { pressUnlessStray } from './strayTaps';

interface Props {
  title: string;
  /** Absent while the sheet must stay. */
  onClose?: () => void;
  /** For a sheet with a text field, which must stay above the keyboard. */
  tall?: boolean;
  /** For a sheet that the Alarm screen opens. Any other is hidden while an alarm rings. */
  overAlarm?: boolean;
  children: ReactNode;
}

/** How many sheets are open. */
export const useSheetCount = create(() => 0);

/** A sheet inside a sheet, such as a date picker, shows whenever the outer one does. */
const InsideSheet = createContext(false);

const OPENING = { duration: 200 };
const TALL = { snapPoints: ['85%'], enableDynamicSizing: false };

// The library's own parts call themselves sliders to a screen reader.
const UNSPOKEN = { accessible: null, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      {...UNSPOKEN}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      {/* Not a Pressable, which would take the sheet's first focus in a browser. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => pressUnlessStray(touchOf(event), 'backdrop', close)}
        style={layout.fill}
      />
    </BottomSheetBackdrop>
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet, open for as long as it is rendered. Opening a notification closes it. */
export function Sheet({ title, onClose, tall, overAlarm, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const ringing = usePlanner(isRinging);
  const isInsideSheet = use(InsideSheet);
  const isInTheWay = usePlanner((state) => state.openRequest !== null);
  useEffect(() => {
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, []);
  useEffect(() => {
    if (isInTheWay) onClose?.();
  }, [isInTheWay, onClose]);
  if (ringing && !overAlarm && !isInsideSheet) return null;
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
            <View style={[styles.content, { paddingBottom: bottom + GUTTER + GAP }]}>
              <AppText role="heading" size="title" strong>
                {title}
              </AppText>
              <InsideSheet value>{children}</InsideSheet>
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
