import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type ModalProps,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '../../constants/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

interface DialogProps {
  /** The name that screen readers announce. */
  label: string;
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
 * A centred card that is open while it has children. iOS cannot present a
 * modal while another one closes, so for a sequence swap one Dialog's children.
 */
export function Dialog({
  label,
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
  const margins = {
    marginTop: safeArea.top + MARGIN,
    marginBottom: Math.max(safeArea.bottom, keyboardHeight) + MARGIN,
    marginHorizontal: Math.max(safeArea.left, safeArea.right) + MARGIN,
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
      backdropOpacity={0.5}
      deviceWidth={width}
      deviceHeight={height}
      supportedOrientations={ORIENTATIONS}
      statusBarTranslucent
      navigationBarTranslucent
      onBackButtonPress={onClose}
      onBackdropPress={isPersistent ? undefined : onClose}
      // On iOS, onModalHide fires before the native dismissal ends.
      {...(Platform.OS === 'ios'
        ? { onDismiss: onHidden }
        : { onModalHide: onHidden })}
      style={[styles.modal, margins]}
    >
      <View onAccessibilityEscape={onClose} style={styles.card}>
        {shownChildren}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center' },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.CARD,
    backgroundColor: colors.SURFACE,
    overflow: 'hidden',
  },
});
