import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ModalProps,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, FLOATING_SHADOW, radii } from '../../constants/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

type DialogPlacement = 'center' | 'sheet' | { popoverLeft: number };

interface DialogProps {
  /** The name that screen readers announce. */
  label: string;
  placement?: DialogPlacement;
  onClose: () => void;
  /** Called once the dialog is gone, when iOS can present a share sheet or another dialog. */
  onHidden?: () => void;
  /** Ignores taps outside the dialog, so that typed text is not lost to one. */
  isPersistent?: boolean;
}

const FADE_DURATION_MS = 150;
const MARGIN = 16;
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/**
 * A modal card that is open while it has children. iOS cannot present a
 * modal while another one closes, so for a sequence swap one Dialog's children.
 */
export function Dialog({
  label,
  placement = 'center',
  onClose,
  onHidden,
  isPersistent,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const isVisible = Boolean(children);
  // The last children stay on screen while the dialog fades out.
  const [shownChildren, setShownChildren] = useState(children);
  if (isVisible && children !== shownChildren) {
    setShownChildren(children);
  }
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const durationMs = useReducedMotion() ? 1 : FADE_DURATION_MS;
  const bottomInset = Math.max(safeArea.bottom, keyboardHeight);
  const isSheet = placement === 'sheet';
  const popoverLeft =
    typeof placement === 'object' ? placement.popoverLeft : undefined;
  const margins = isSheet
    ? { marginTop: safeArea.top + MARGIN }
    : {
        marginTop: safeArea.top + MARGIN,
        marginBottom: bottomInset + MARGIN,
        marginLeft: popoverLeft ?? safeArea.left + MARGIN,
        marginRight: safeArea.right + MARGIN,
      };

  return (
    <Modal
      isVisible={isVisible}
      aria-label={label}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={popoverLeft === undefined ? 1 : 0}
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          aria-hidden
          onPress={isPersistent ? undefined : onClose}
          style={styles.backdrop}
        />
      }
      // On iOS, onModalHide fires before the native dismissal ends.
      {...(Platform.OS === 'ios'
        ? { onDismiss: onHidden }
        : { onModalHide: onHidden })}
      style={[
        styles.modal,
        isSheet && styles.sheetModal,
        popoverLeft !== undefined && styles.popoverModal,
        margins,
      ]}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.card,
          isSheet && [styles.sheet, { paddingBottom: bottomInset }],
          !isVisible && styles.closing,
        ]}
      >
        {shownChildren}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.SCRIM },
  modal: { margin: 0, alignItems: 'center' },
  sheetModal: { justifyContent: 'flex-end' },
  popoverModal: { alignItems: 'flex-start' },
  sheet: {
    maxWidth: '100%',
    borderRadius: 0,
    borderTopLeftRadius: radii.SHEET,
    borderTopRightRadius: radii.SHEET,
  },
  // A second tap must not repeat the action that closed the dialog.
  closing: { pointerEvents: 'none' },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.CARD,
    backgroundColor: colors.SURFACE,
    borderWidth: 1,
    borderColor: colors.BORDER,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
});
