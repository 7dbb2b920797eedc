import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useToastTop } from '../../contexts/ToastContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { MapSession } from '../../storage/MapLibrary';
import { BottomBars } from './bars/BottomBars';
import { DEFAULT_PEN_STYLE } from './bars/PenBar';
import { TopBars } from './bars/TopBars';
import { useCanvas } from './CanvasContext';
import { ExportSheet } from './export/ExportSheet';
import { getSelection } from './panel';
import { PanelHost } from './panels/PanelHost';
import { CanvasSurface } from './surface/CanvasSurface';
import { useCanvasCamera } from './camera/useCanvasCamera';
import { useCanvasLayout } from './useCanvasLayout';
import { useSurfaceHandlers } from './useSurfaceHandlers';

/** The full-bleed surface with its floating bars, its panel and the export sheet. */
export function CanvasWorkspace({
  session,
}: {
  session: MapSession;
}): ReactElement {
  const {
    shownMap,
    scene,
    tool,
    panel,
    isReadOnly,
    review,
    comparison,
    closePanel,
    showReview,
  } = useCanvas();
  const layout = useCanvasLayout();
  const camera = useCanvasCamera(layout, session.initialMap.viewport);
  const { initialViewport } = camera;
  useToastTop(layout.barInsets.top);
  const surfaceHandlers = useSurfaceHandlers();
  const [zoom, setZoom] = useState<number>();
  const [penStyle, setPenStyle] = useState(DEFAULT_PEN_STYLE);
  const [isExporting, setIsExporting] = useState(false);
  const isScreenFocused = useIsFocused();

  function getBackAction(): (() => void) | undefined {
    if (panel || tool !== 'select') {
      return closePanel;
    }
    return review ? () => showReview(null) : undefined;
  }
  useBackButton(getBackAction());

  function openExportSheet(): void {
    Keyboard.dismiss();
    closePanel();
    setIsExporting(true);
  }

  return (
    <View style={styles.screen}>
      {initialViewport && (
        <CanvasSurface
          ref={camera.surfaceRef}
          state={shownMap}
          scene={scene}
          width={layout.width}
          height={layout.height}
          initialViewport={initialViewport}
          tool={tool}
          penStyle={penStyle}
          selection={getSelection(panel)}
          isReadOnly={isReadOnly}
          onViewportChange={viewport => {
            setZoom(viewport.zoom);
            session.recordViewport(viewport);
          }}
          onPointerDownChange={isPointerDown =>
            session.setPointerDown(isPointerDown)
          }
          {...surfaceHandlers}
        />
      )}
      <TopBars
        layout={layout}
        saveStatus={session.saveStatus}
        onExport={openExportSheet}
      />
      <BottomBars
        layout={layout}
        camera={camera}
        zoom={zoom ?? initialViewport?.zoom ?? 1}
        penStyle={penStyle}
        onPenStyleChange={setPenStyle}
      />
      {panel && (
        <PanelHost
          panel={panel}
          layout={layout}
          side={camera.panelSide}
          onHeightChange={camera.setPanelHeight}
        />
      )}
      {isExporting && isScreenFocused && (
        <ExportSheet
          map={shownMap}
          comparison={comparison}
          comparisonDate={comparison && review?.date}
          onClose={() => setIsExporting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.SURFACE },
});
