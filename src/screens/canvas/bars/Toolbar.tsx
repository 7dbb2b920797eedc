import History from 'lucide-react-native/icons/history';
import Orbit from 'lucide-react-native/icons/orbit';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGraphics } from '../../../contexts/AppStateContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { arrangeMap } from '../../../diagram/layout/autoLayout';
import { LIMITS } from '../../../domain/limits';
import { useCanvas } from '../CanvasContext';
import { EDIT_ERROR_MESSAGES } from '../editErrorMessages';
import { AddSystemPopover } from '../panels/AddSystemPopover';
import type { CanvasLayout } from '../useCanvasLayout';
import { FloatingBar } from './FloatingBar';
import { ToolButton, type ToolButtonSize } from './ToolButton';

interface ToolbarProps {
  layout: CanvasLayout;
  isHidden: boolean;
  onArranged: () => void;
}

function getButtonSize({ isWide, isShort }: CanvasLayout): ToolButtonSize {
  if (!isWide) {
    return 'bar';
  }
  return isShort ? 'shortRail' : 'rail';
}

export function Toolbar({
  layout,
  isHidden,
  onArranged,
}: ToolbarProps): ReactElement {
  const {
    map,
    tool,
    panel,
    isReadOnly,
    applyEdit,
    selectTool,
    openPanel,
    closePanel,
  } = useCanvas();
  const graphics = useGraphics();
  const showToast = useShowToast();
  const [isAdding, setIsAdding] = useState(false);
  const isDrawing = tool === 'pen' || tool === 'eraser';
  const isReviewing = panel?.kind === 'reviews';
  const size = getButtonSize(layout);
  const editToolProps = { size, isDisabled: isReadOnly };

  function startAdding(): void {
    if (map.nodes.length >= LIMITS.nodeCount) {
      showToast(EDIT_ERROR_MESSAGES.nodeCount);
    } else {
      closePanel();
      setIsAdding(true);
    }
  }

  function arrangeSystems(): void {
    closePanel();
    applyEdit(current => arrangeMap(current, graphics));
    onArranged();
    if (map.nodes.some(node => node.pinned)) {
      showToast('Pinned systems stay where you put them. Tap one to unpin it.');
    }
  }

  return (
    <>
      {!isHidden && (
        <FloatingBar
          role="toolbar"
          aria-label="Tools"
          onLayout={layout.onToolbarLayout}
          style={layout.isWide ? styles.rail : styles.bar}
        >
          <ToolButton
            {...editToolProps}
            icon={Plus}
            label="Add"
            isTinted
            onPress={startAdding}
          />
          <ToolButton
            {...editToolProps}
            icon={Type}
            label="Text"
            isActive={tool === 'text'}
            onPress={() => selectTool(tool === 'text' ? 'select' : 'text')}
          />
          <ToolButton
            {...editToolProps}
            icon={PenLine}
            label="Pen"
            isActive={isDrawing}
            onPress={() => selectTool(isDrawing ? 'select' : 'pen')}
          />
          <ToolButton
            {...editToolProps}
            icon={Orbit}
            label="Arrange"
            onPress={arrangeSystems}
          />
          <ToolButton
            size={size}
            icon={History}
            label="Review"
            isActive={isReviewing}
            onPress={
              isReviewing ? closePanel : () => openPanel({ kind: 'reviews' })
            }
          />
        </FloatingBar>
      )}
      <AddSystemPopover
        isOpen={isAdding && !isReadOnly}
        layout={layout}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { flexDirection: 'column', gap: 2 },
  bar: { width: '100%', maxWidth: 420 },
});
