import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  MAX_COMPACT_FONT_SCALE,
} from '../../../components/common/AppText';
import { MODAL_ORIENTATIONS } from '../../../components/common/Dialog';
import { IconButton } from '../../../components/common/IconButton';
import { ANIMATION_DURATION_MS, colors, radii } from '../../../constants/theme';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

interface SheetFrameProps extends PropsWithChildren {
  maxWidth: number;
  onClose: () => void;
}

const TITLE = 'Export';
const HEADER_HEIGHT = 60;
const TOP_GAP = 8;
const COMPACT_HEIGHT = 500;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// The library's own backdrop, background and handle are each announced as a
// control. These are silent, and screen readers use the Close button.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Header(): ReactElement {
  const { close } = useBottomSheet();
  const { screenMargin } = useWindowLayout();
  return (
    <View
      style={[
        styles.header,
        { paddingLeft: screenMargin, paddingRight: screenMargin - 12 },
      ]}
    >
      <View style={styles.grabberRow}>
        <View style={styles.grabber} />
      </View>
      <AppText
        role="heading"
        variant="section"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {TITLE}
      </AppText>
      <IconButton icon={X} label="Close export" onPress={() => close()} />
    </View>
  );
}

/** A bottom sheet as tall as its children, which must shrink to the window. The Modal holds the focus. */
export function SheetFrame({
  maxWidth,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const { width, height, screenMargin } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isCompact = height < COMPACT_HEIGHT;
  const closeSheet = (): void => sheetRef.current?.close();

  return (
    <Modal
      aria-label={TITLE}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={closeSheet}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        // A flattened view gets no escape gesture.
        collapsable={false}
        onAccessibilityEscape={closeSheet}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          // Only the header drags the sheet, which leaves the content free to scroll.
          enableContentPanningGesture={false}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Header}
          onClose={onClose}
          style={{
            marginHorizontal: Math.max(
              (width - maxWidth) / 2,
              insets.left,
              insets.right,
            ),
          }}
        >
          <BottomSheetView
            style={{
              maxHeight: height - insets.top - TOP_GAP - HEADER_HEIGHT,
              paddingHorizontal: screenMargin,
              paddingBottom: Math.max(
                insets.bottom,
                isCompact ? 12 : screenMargin,
              ),
            }}
          >
            {children}
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.SHEET,
    borderTopRightRadius: radii.SHEET,
    backgroundColor: colors.SURFACE,
  },
  header: {
    height: HEADER_HEIGHT,
    paddingTop: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grabberRow: {
    position: 'absolute',
    top: 8,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
  grabber: {
    width: 36,
    height: 4,
    borderRadius: radii.PILL,
    backgroundColor: colors.GRID_DOT,
  },
});
