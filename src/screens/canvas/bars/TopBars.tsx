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
import type { Observable } from '../../../domain/ObservableValue';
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

export function TopBars({
  layout,
  saveStatus,
  onExport,
}: TopBarsProps): ReactElement {
  const navigation = useNavigation();
  const { map, isReadOnly, canUndo, canRedo, undoEdit, redoEdit } = useCanvas();
  const { top, left, right } = layout.margins;
  const reviewBar = map.reviews?.length ? (
    <ReviewBar reviews={map.reviews} />
  ) : null;

  const titleControls = (
    <>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <TitleButton saveStatus={saveStatus} />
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
          {reviewBar}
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
        <>
          <FloatingBar>
            {titleControls}
            {historyControls}
            <IconButton icon={Share} label="Export" onPress={onExport} />
          </FloatingBar>
          {reviewBar && <View style={styles.centeredRow}>{reviewBar}</View>}
        </>
      )}
      <AccessBanner style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', gap: BAR_GAP, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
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
  banner: { alignSelf: 'center', width: '100%', maxWidth: 480 },
});
