import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { useCanvas } from '../CanvasContext';
import type { PenStyle } from '../surface/surfaceTypes';
import type { CanvasCamera } from '../camera/useCanvasCamera';
import { BAR_GAP, type CanvasLayout } from '../useCanvasLayout';
import { CanvasHint } from './CanvasHint';
import { FloatingBar } from './FloatingBar';
import { PenBar } from './PenBar';
import { Toolbar } from './Toolbar';

interface BottomBarsProps {
  layout: CanvasLayout;
  camera: CanvasCamera;
  zoom: number;
  penStyle: PenStyle;
  onPenStyleChange: (penStyle: PenStyle) => void;
}

const FIT_LABEL = 'Zoom to fit';

/** The toolbar, as a rail or a bottom bar, with the zoom button and the pen options or a hint. */
export function BottomBars({
  layout,
  camera,
  zoom,
  penStyle,
  onPenStyleChange,
}: BottomBarsProps): ReactElement {
  const { tool, panel } = useCanvas();
  const { margins, barInsets, isShort, isWide } = layout;
  const isDrawing = tool === 'pen' || tool === 'eraser';
  // A control below a sheet is removed, so that it cannot take the focus.
  const isCoveredBySheet = panel !== null && !isWide;
  const isZoomShown = isWide
    ? !panel || camera.panelSide !== 'left'
    : !isDrawing && !isCoveredBySheet;

  // In a short window, the rail reaches down to the row.
  const rowLeft = isShort ? barInsets.left - margins.left : 0;

  return (
    <View style={[styles.container, margins]}>
      <View
        style={[
          styles.toolbarSlot,
          isWide && !isShort ? styles.middleSlot : styles.bottomSlot,
        ]}
      >
        <Toolbar
          layout={layout}
          isHidden={isCoveredBySheet}
          onArranged={camera.requestFit}
        />
      </View>
      <View
        style={[
          styles.row,
          {
            bottom: barInsets.bottom - margins.bottom,
            left: rowLeft,
          },
        ]}
      >
        {isZoomShown && (
          <FloatingBar style={styles.zoomBar}>
            {isWide ? (
              <Button
                variant="plain"
                icon={Scan}
                label={`${Math.round(zoom * 100)}%`}
                accessibilityLabel={FIT_LABEL}
                onPress={camera.fitMap}
              />
            ) : (
              <IconButton
                icon={Scan}
                label={FIT_LABEL}
                onPress={camera.fitMap}
              />
            )}
          </FloatingBar>
        )}
        <View
          style={[styles.options, isWide && !isShort && styles.wideOptions]}
        >
          {isDrawing ? (
            <PenBar penStyle={penStyle} onChange={onPenStyleChange} />
          ) : (
            <CanvasHint />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'box-none' },
  toolbarSlot: {
    flex: 1,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  middleSlot: { justifyContent: 'center' },
  bottomSlot: { justifyContent: 'flex-end' },
  row: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: BAR_GAP,
    pointerEvents: 'box-none',
  },
  zoomBar: { padding: 0 },
  options: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Balances the zoom button, which centres the options in the window.
  wideOptions: { marginRight: 96 },
});
