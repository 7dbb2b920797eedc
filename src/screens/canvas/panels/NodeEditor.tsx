import Pin from 'lucide-react-native/icons/pin';
import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { IconButton } from '../../../components/common/IconButton';
import { useGraphics } from '../../../contexts/AppStateContext';
import { applyAutoLayout } from '../../../diagram/layout/autoLayout';
import { createId } from '../../../domain/createId';
import { getCategoryName } from '../../../domain/descriptions';
import {
  CENTER_ID,
  type MapState,
  type Strength,
  type SystemNode,
} from '../../../domain/ecomap';
import {
  addConnection,
  updateConnection,
} from '../../../domain/edits/connectionEdits';
import { deleteNode, updateNode } from '../../../domain/edits/nodeEdits';
import { findConnection, hasEndpoint } from '../../../domain/endpoints';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { formatCount } from '../../../domain/text';
import { CATEGORY_NAMES } from '../../../domain/vocabulary';
import { useCanvas } from '../CanvasContext';
import { STRENGTH_OPTIONS } from './chipOptions';
import { DeleteDialog } from './DeleteDialog';
import { LiveTextField } from './LiveTextField';
import { NodeAppearanceFields } from './NodeAppearanceFields';
import { PanelContent } from './PanelContent';

/** Names what deleting the node deletes with it, or returns '' if that is nothing. */
function describeDependents(state: MapState, id: string): string {
  const connectionCount = state.connections.filter(connection =>
    hasEndpoint(connection, id),
  ).length;
  const hasAnnotations = state.annotations.some(
    annotation => annotation.anchorNodeId === id,
  );
  return [
    ...(connectionCount > 0
      ? [`its ${formatCount(connectionCount, 'connection')}`]
      : []),
    ...(hasAnnotations ? ['what is written or drawn beside it'] : []),
  ].join(' and ');
}

export function NodeEditor({ node }: { node: SystemNode }): ReactElement {
  const { shownMap, isReadOnly, applyEdit, openPanel, closePanel } =
    useCanvas();
  const graphics = useGraphics();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id } = node;
  const centerConnection = findConnection(shownMap, CENTER_ID, id);
  const dependents = describeDependents(shownMap, id);

  function setStrength(strength: Strength): void {
    const connectionId = centerConnection?.id ?? createId();
    applyEdit(map =>
      centerConnection
        ? updateConnection(map, connectionId, { strength })
        : addConnection(map, {
            id: connectionId,
            fromId: CENTER_ID,
            toId: id,
            strength,
          }),
    );
    openPanel({ kind: 'connection', id: connectionId });
  }

  function togglePin(): void {
    applyEdit(map =>
      node.pinned
        ? applyAutoLayout(updateNode(map, id, { pinned: false }), graphics)
        : updateNode(map, id, { pinned: true }),
    );
    // Opening the panel again brings the node into view at its new position.
    openPanel({ kind: 'node', id });
  }

  function removeNode(): void {
    applyEdit(map => deleteNode(map, id));
    closePanel();
  }

  return (
    <>
      <PanelContent
        title={getCategoryName(node)}
        actions={
          <IconButton
            icon={Pin}
            label={node.pinned ? 'Unpin' : 'Pin in place'}
            isActive={node.pinned}
            onPress={togglePin}
          />
        }
        deleteAction={{
          label: 'Delete system',
          onPress: dependents ? () => setIsConfirming(true) : removeNode,
        }}
      >
        <LiveTextField
          label="Label"
          value={node.label}
          maxLength={TEXT_LIMITS.nodeLabel}
          selectTextOnFocus={node.label === CATEGORY_NAMES[node.category]}
          rule={{
            schema: fieldSchemas.nodeLabel,
            message: 'Enter a label for this system.',
          }}
          edit={(map, label) => updateNode(map, id, { label })}
        />
        <ChipGroup
          label={`Connection to ${shownMap.centerLabel}`}
          options={STRENGTH_OPTIONS}
          value={centerConnection?.strength}
          isDisabled={isReadOnly}
          onChange={setStrength}
        />
        {!isReadOnly && <NodeAppearanceFields node={node} />}
        <LiveTextField
          label="Notes"
          multiline
          placeholder={
            isReadOnly
              ? 'No notes'
              : 'Kept with this system, not shown on the diagram'
          }
          value={node.notes}
          maxLength={TEXT_LIMITS.notes}
          edit={(map, notes) => updateNode(map, id, { notes })}
        />
        {!isReadOnly && shownMap.nodes.length > 1 && (
          <Button
            variant="tinted"
            icon={Spline}
            label="Connect to another system"
            onPress={() => openPanel({ kind: 'connectTarget', id })}
          />
        )}
      </PanelContent>
      <DeleteDialog
        isOpen={isConfirming}
        title={`Delete “${node.label}”?`}
        message={`This also deletes ${dependents}.`}
        onCancel={() => setIsConfirming(false)}
        onDelete={removeNode}
      />
    </>
  );
}
