import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  AppText,
  MAX_COMPACT_FONT_SCALE,
} from '../../../components/common/AppText';
import { colors, radii, sizes } from '../../../constants/theme';
import type { Observable } from '../../../domain/ObservableValue';
import { useObservable } from '../../../hooks/useObservable';
import type { SaveStatus } from '../../../storage/MapLibrary';
import { useCanvas } from '../CanvasContext';

const STATUS_LINES = {
  saved: { Icon: Check, text: 'Saved', color: colors.TEXT_MUTED },
  saving: { Icon: Ellipsis, text: 'Saving…', color: colors.TEXT_MUTED },
  failed: { Icon: TriangleAlert, text: 'Not saved', color: colors.DANGER },
  readOnly: { Icon: Lock, text: 'Read-only', color: colors.TEXT_MUTED },
};

/** The title and the save status. It opens the case details. */
export function TitleButton({
  saveStatus,
  canGrow,
}: {
  saveStatus: Observable<SaveStatus>;
  /** False in a content-sized bar, which Yoga would stretch around a growing child. */
  canGrow: boolean;
}): ReactElement {
  const { map, isReadOnly, openPanel } = useCanvas();
  const status = useObservable(saveStatus);
  const { Icon, text, color } =
    STATUS_LINES[isReadOnly && status === 'saved' ? 'readOnly' : status];
  return (
    <Pressable
      role="button"
      aria-label={`Case details of ${map.title}. ${text}`}
      onPress={() => openPanel({ kind: 'details' })}
      style={({ pressed }) => [
        styles.button,
        canGrow && styles.growing,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="header"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
      >
        {map.title}
      </AppText>
      <View style={styles.status}>
        <Icon size={12} color={color} />
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          color={color}
          numberOfLines={1}
          style={styles.statusText}
        >
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minWidth: 96,
    minHeight: sizes.TOUCH_TARGET,
    paddingLeft: 2,
    paddingRight: 10,
    borderRadius: radii.BUTTON,
    justifyContent: 'center',
  },
  growing: { flexGrow: 1 },
  pressed: { backgroundColor: colors.BORDER },
  status: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
});
