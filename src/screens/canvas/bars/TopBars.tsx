import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessBanner } from '../../../components/access/AccessBanner';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { colors, FLOATING_SHADOW } from '../../../constants/theme';
import type { Observable } from '../../../domain/ObservableValue';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { SaveStatus } from '../../../storage/MapLibrary';
import { useCanvas } from '../CanvasContext';
import { ReviewBar } from '../reviews/ReviewBar';
import { BAR_GAP, type CanvasLayout } from '../useCanvasLayout';
import { BarDivider, FloatingBar } from './FloatingBar';
import { TitleButton } from './TitleButton';

interface TopBarsProps {
  layout: CanvasLayout;
  saveStatus: Observable<SaveStatus>;
  onExport: () => void;
}

/** The window width, at the default text size, that fits the banner between the two bars. */
const MIN_INLINE_BANNER_WIDTH = 800;

export function TopBars({
  layout,
  saveStatus,
  onExport,
}: TopBarsProps): ReactElement {
  const navigation = useNavigation();
  const { map, panel, isReadOnly, canUndo, canRedo, undoEdit, redoEdit } =
    useCanvas();
  const { fontScale } = useWindowLayout();
  const { top, left, right } = layout.margins;
  const reviewBar = map.reviews?.length ? (
    <ReviewBar reviews={map.reviews} />
  ) : null;

  // In landscape, height is scarcer than the width between the two bars.
  const isLandscape = layout.width > layout.height;
  const isBannerInline =
    isLandscape &&
    !reviewBar &&
    layout.width >= MIN_INLINE_BANNER_WIDTH * fontScale;
  // Above a sheet, the banner would cover what is left of the map.
  const isBannerBelow = !isBannerInline && (layout.isWide || !panel);

  const titleControls = (
    <>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <TitleButton saveStatus={saveStatus} canGrow={!layout.isWide} />
    </>
  );
  const historyControls = (
    <>
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={isReadOnly || !canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        isDisabled={isReadOnly || !canRedo}
        onPress={redoEdit}
      />
    </>
  );

  return (
    <View
      onLayout={layout.onTopBarsLayout}
      style={[styles.container, { top, left, right }]}
    >
      {layout.isWide ? (
        <View style={styles.row}>
          <FloatingBar style={styles.titleBar}>{titleControls}</FloatingBar>
          {isLandscape && reviewBar}
          {isBannerInline && (
            <AccessBanner style={[styles.banner, styles.inlineBanner]} />
          )}
          <FloatingBar>
            {historyControls}
            <BarDivider />
            <Button
              variant="plain"
              icon={Share}
              label="Export"
              onPress={onExport}
            />
          </FloatingBar>
        </View>
      ) : (
        <FloatingBar>
          {titleControls}
          {historyControls}
          <IconButton icon={Share} label="Export" onPress={onExport} />
        </FloatingBar>
      )}
      {reviewBar && !isLandscape && (
        <View style={styles.centeredRow}>{reviewBar}</View>
      )}
      {isBannerBelow && (
        <AccessBanner style={[styles.banner, styles.lowerBanner]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', gap: BAR_GAP, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: BAR_GAP,
    pointerEvents: 'box-none',
  },
  centeredRow: {
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  titleBar: { flexShrink: 1, minWidth: 152, maxWidth: 400 },
  banner: {
    borderColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
    boxShadow: FLOATING_SHADOW,
  },
  lowerBanner: { alignSelf: 'center', width: '100%', maxWidth: 480 },
  inlineBanner: { width: 480, flexShrink: 1 },
});
