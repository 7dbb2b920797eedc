import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  Dialog,
  type DialogPlacement,
} from '../../../components/common/Dialog';
import { Grid } from '../../../components/common/Grid';
import { useGraphics } from '../../../contexts/AppStateContext';
import { applyAutoLayout } from '../../../diagram/layout/autoLayout';
import { createId } from '../../../domain/createId';
import { CATEGORIES, type Category } from '../../../domain/ecomap';
import { addNode } from '../../../domain/edits/nodeEdits';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useCanvas } from '../CanvasContext';
import type { CanvasLayout } from '../useCanvasLayout';
import { CategoryTile } from './CategoryTile';
import { CustomSystemForm } from './CustomSystemForm';
import { PanelContent } from './PanelContent';

interface AddSystemPopoverProps {
  isOpen: boolean;
  layout: CanvasLayout;
  onClose: () => void;
}

const TITLE = 'Add a system';

function getPlacement({
  isWide,
  isShort,
  barInsets,
}: CanvasLayout): DialogPlacement {
  if (!isWide) {
    return 'sheet';
  }
  return isShort ? 'center' : { popoverLeft: barInsets.left };
}

/** The category picker. */
export function AddSystemPopover({
  isOpen,
  layout,
  onClose,
}: AddSystemPopoverProps): ReactElement {
  const { applyEdit, openPanel } = useCanvas();
  const graphics = useGraphics();
  const { fontScale } = useWindowLayout();
  const [isCustom, setIsCustom] = useState(false);

  function closePopover(): void {
    setIsCustom(false);
    onClose();
  }

  function addSystem(category: Category, customName?: string): void {
    const id = createId();
    closePopover();
    if (
      applyEdit(map =>
        applyAutoLayout(addNode(map, { id, category, customName }), graphics),
      )
    ) {
      openPanel({ kind: 'node', id, isNew: true });
      // iOS returns the screen reader's cursor to the Add button when the dialog closes.
      AccessibilityInfo.announceForAccessibility(
        'System added. Its editor is open.',
      );
    }
  }

  const content = isCustom ? (
    <CustomSystemForm
      onSave={customName => addSystem('custom', customName)}
      onCancel={() => setIsCustom(false)}
    />
  ) : (
    <PanelContent title={TITLE} onClose={closePopover}>
      <Grid columnCount={fontScale > 1.3 ? 2 : 3} gap={8}>
        {CATEGORIES.map(category => (
          <CategoryTile
            key={category}
            category={category}
            isCompact={layout.isShort}
            onPress={() =>
              category === 'custom' ? setIsCustom(true) : addSystem(category)
            }
          />
        ))}
      </Grid>
    </PanelContent>
  );

  return (
    <Dialog
      label={TITLE}
      placement={getPlacement(layout)}
      onClose={closePopover}
    >
      {isOpen && content}
    </Dialog>
  );
}
