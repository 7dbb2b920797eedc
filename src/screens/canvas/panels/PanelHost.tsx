import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { FloatingBar } from '../bars/FloatingBar';
import { useCanvas } from '../CanvasContext';
import { getSelection, type Panel } from '../panel';
import { ChangeList } from '../reviews/ChangeList';
import { ReviewList } from '../reviews/ReviewList';
import type { CanvasLayout } from '../useCanvasLayout';
import { CenterEditor } from './CenterEditor';
import { ConnectionEditor } from './ConnectionEditor';
import { ConnectTargetList } from './ConnectTargetList';
import { DetailsEditor } from './DetailsEditor';
import { NodeEditor } from './NodeEditor';
import { NoteEditor } from './NoteEditor';
import { getPanelStyle, type PanelSide } from './panelGeometry';

interface PanelHostProps {
  panel: Panel;
  layout: CanvasLayout;
  side: PanelSide;
  onHeightChange: (height: number) => void;
}

function PanelBody({ panel }: { panel: Panel }): ReactElement | undefined {
  const { shownMap, review, comparison } = useCanvas();
  switch (panel.kind) {
    case 'node': {
      const node = shownMap.nodes.find(({ id }) => id === panel.id);
      return node && <NodeEditor node={node} />;
    }
    case 'connection': {
      const connection = shownMap.connections.find(({ id }) => id === panel.id);
      return connection && <ConnectionEditor connection={connection} />;
    }
    case 'connectTarget':
      return <ConnectTargetList sourceId={panel.id} />;
    case 'note':
      return <NoteEditor id={panel.id} placement={panel.placement} />;
    case 'center':
      return <CenterEditor />;
    case 'details':
      return <DetailsEditor />;
    case 'reviews':
      return review && comparison ? (
        <ChangeList date={review.date} changes={comparison.changes} />
      ) : (
        <ReviewList />
      );
  }
}

/** A floating card on a tablet and a sheet on a phone. The canvas stays usable beside it. */
export function PanelHost({
  panel,
  layout,
  side,
  onHeightChange,
}: PanelHostProps): ReactElement {
  const { historyMoveCount, review, closePanel } = useCanvas();
  const draftKey = [
    panel.kind,
    getSelection(panel)?.id,
    review?.id,
    historyMoveCount,
  ].join();
  return (
    <FloatingBar
      role="region"
      aria-label="Editor"
      // A flattened view gets no escape gesture.
      collapsable={false}
      onAccessibilityEscape={closePanel}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.panel,
        side === 'bottom' && styles.sheet,
        getPanelStyle(layout, side),
      ]}
    >
      <PanelBody key={draftKey} panel={panel} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    flexDirection: 'column',
    alignItems: 'stretch',
    padding: 0,
  },
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.SHEET,
    borderTopRightRadius: radii.SHEET,
  },
});
