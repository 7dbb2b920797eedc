import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  MAX_COMPACT_FONT_SCALE,
} from '../../../components/common/AppText';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { IconButton } from '../../../components/common/IconButton';
import { colors } from '../../../constants/theme';
import { useScreenReaderFocus } from '../../../hooks/useScreenReaderFocus';
import { useCanvas } from '../CanvasContext';

interface PanelContentProps {
  title: string;
  /** Header buttons, which a read-only map hides together with the delete button. */
  actions?: ReactNode;
  deleteAction?: { label: string; onPress: () => void };
  /** Defaults to closing the open panel. */
  onClose?: () => void;
}

export function PanelContent({
  title,
  actions,
  deleteAction,
  onClose,
  children,
}: PropsWithChildren<PanelContentProps>): ReactElement {
  const { isReadOnly, closePanel } = useCanvas();
  const titleRef = useScreenReaderFocus();
  return (
    <>
      <View style={styles.header}>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <AppText
            variant="header"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={2}
          >
            {title}
          </AppText>
        </View>
        {!isReadOnly && actions}
        {!isReadOnly && deleteAction && (
          <IconButton icon={Trash2} color={colors.DANGER} {...deleteAction} />
        )}
        <IconButton icon={X} label="Close" onPress={onClose ?? closePanel} />
      </View>
      <FormScrollView contentStyle={styles.body}>{children}</FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 4,
    paddingLeft: 16,
    paddingRight: 8,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: 16, paddingBottom: 16, gap: 12 },
});
