import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../hooks/useBottomSpace';
import { themedStyles } from '../hooks/useStyles';
import { GUTTER, layout, RADIUS } from '../theme/measures';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_WIDTH = 560;
const SLIDE = { duration: 220 };

export const InSheetContext = createContext(false);

export type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onClose(): void;
  /** For a sheet that has its own Cancel button. */
  hidesClose?: boolean;
}>;

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet, open for as long as it is rendered. Keep the state of its inputs in a
 * component inside it: state outside reaches them late, and drops fast typing.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  hidesClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const modal = useRef<BottomSheetModal>(null);
  const [lifetime] = useState({ hasMoved: false, isOver: false });
  const topInset = useSafeAreaInsets().top + GUTTER;
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - MAX_WIDTH) / 2);
  const paddingBottom = useBottomInset();
  useBackButton(true, onClose);

  useEffect(() => {
    lifetime.isOver = false;
    // Either would cover the sheet's buttons.
    Keyboard.dismiss();
    Toast.hide();
    const sheet = modal.current;
    sheet?.present();
    return () => {
      lifetime.isOver = true;
      // Unmounting closes only a sheet that has begun to slide. Any other would still open, and stay.
      if (!lifetime.hasMoved) {
        sheet?.dismiss();
      }
    };
  }, [lifetime]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE}
      style={{ marginHorizontal }}
      topInset={topInset}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onAnimate={() => {
        lifetime.hasMoved = true;
      }}
      // It also slides away after being unmounted, when another sheet may have taken its place.
      onDismiss={() => lifetime.isOver || onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom }]}
        >
          <View style={[layout.row, styles.heading]}>
            <View style={styles.words}>
              <Text role="heading" variant="title" color="heading">
                {title}
              </Text>
              {subtitle && <Text color="quiet">{subtitle}</Text>}
            </View>
            {!hidesClose && (
              <IconButton
                label="Close"
                icon="close"
                kind="quiet"
                size={36}
                onPress={onClose}
              />
            )}
          </View>
          <InSheetContext value={true}>{children}</InSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(palette => ({
  backdrop: { backgroundColor: palette.backdrop },
  background: {
    backgroundColor: palette.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // The sides show only on a tablet.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 9,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fieldOutline,
  },
  content: { gap: 12, paddingTop: 6, paddingHorizontal: GUTTER },
  heading: { alignItems: 'flex-start', paddingStart: 4 },
  words: { flex: 1, alignSelf: 'center' },
}));
