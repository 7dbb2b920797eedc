import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Keyboard,
  Platform,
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
import { DiscardGuard } from './DiscardGuard';
import { CanFocusContext } from './TextField';

export type DialogPlacement =
  | 'center'
  | 'wide'
  | 'sheet'
  | { popoverLeft: number };

interface DialogProps {
  /** The name that screen readers announce. */
  label: string;
  placement?: DialogPlacement;
  onClose: () => void;
  /** Called once the dialog is gone, when iOS can present a share sheet or another dialog. */
  onHidden?: () => void;
}

const FADE_DURATION_MS = 150;
const MARGIN = 16;
/** With less height than this above the keyboard, a field and the buttons need the margins too. */
const MIN_FREE_HEIGHT = 240;
export const MODAL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/**
 * A modal card that is open while it has children and its screen is on top. iOS cannot
 * present a modal while another one closes, so for a sequence swap one Dialog's children.
 */
export function Dialog({
  label,
  placement = 'center',
  onClose,
  onHidden,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const isScreenFocused = useIsFocused();
  const isVisible = isScreenFocused && Boolean(children);
  const [isPresented, setIsPresented] = useState(false);
  // The last children stay on screen, in their placement, while the dialog fades out.
  const [shown, setShown] = useState({ children, placement });
  if (
    isVisible &&
    (children !== shown.children || placement !== shown.placement)
  ) {
    setShown({ children, placement });
  }
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isPromptShown, setIsPromptShown] = useState(false);
  if (isPromptShown && !hasUnsavedText) {
    setIsPromptShown(false);
  }
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const durationMs = useReducedMotion() ? 1 : FADE_DURATION_MS;
  const bottomInset = Math.max(safeArea.bottom, keyboardHeight);
  const isSheet = shown.placement === 'sheet';
  const popoverLeft =
    typeof shown.placement === 'object'
      ? shown.placement.popoverLeft
      : undefined;
  const verticalMargin = height - bottomInset < MIN_FREE_HEIGHT ? 4 : MARGIN;
  const margins = isSheet
    ? { marginTop: safeArea.top + MARGIN }
    : {
        marginTop: safeArea.top + verticalMargin,
        marginBottom: bottomInset + verticalMargin,
        marginLeft: popoverLeft ?? safeArea.left + MARGIN,
        marginRight: safeArea.right + MARGIN,
      };

  /** Handles the back button, a tap outside and the screen reader's escape gesture. */
  function dismissDialog(): void {
    if (hasUnsavedText) {
      Keyboard.dismiss();
      setIsPromptShown(!isPromptShown);
    } else {
      onClose();
    }
  }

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
      supportedOrientations={MODAL_ORIENTATIONS}
      statusBarTranslucent
      onModalShow={() => setIsPresented(true)}
      onModalWillHide={() => setIsPresented(false)}
      onBackButtonPress={dismissDialog}
      customBackdrop={
        // A Pressable would take the keyboard focus.
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismissDialog}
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
        onAccessibilityEscape={dismissDialog}
        style={[
          styles.card,
          shown.placement === 'wide' && styles.wide,
          isSheet && [styles.sheet, { paddingBottom: bottomInset }],
          !isVisible && styles.closing,
        ]}
      >
        <DiscardGuard
          isPromptShown={isPromptShown}
          onUnsavedTextChange={setHasUnsavedText}
          onKeepEditing={() => setIsPromptShown(false)}
          onDiscard={onClose}
        >
          <CanFocusContext value={isPresented}>
            {shown.children}
          </CanFocusContext>
        </DiscardGuard>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.SCRIM },
  modal: { margin: 0, alignItems: 'center' },
  sheetModal: { justifyContent: 'flex-end' },
  popoverModal: { alignItems: 'flex-start' },
  wide: { maxWidth: 720 },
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
