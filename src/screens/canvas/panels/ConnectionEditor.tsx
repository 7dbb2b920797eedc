import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { getConnectionName } from '../../../domain/descriptions';
import { CENTER_ID, type Connection } from '../../../domain/ecomap';
import {
  deleteConnection,
  updateConnection,
  type ConnectionChanges,
} from '../../../domain/edits/connectionEdits';
import { hasEndpoint } from '../../../domain/endpoints';
import { TEXT_LIMITS } from '../../../domain/limits';
import { useCanvas } from '../CanvasContext';
import {
  FREQUENCY_OPTIONS,
  getDirectionOptions,
  STRENGTH_OPTIONS,
} from './chipOptions';
import { LiveTextField } from './LiveTextField';
import { PanelContent } from './PanelContent';

/** The chip bar. */
export function ConnectionEditor({
  connection,
}: {
  connection: Connection;
}): ReactElement {
  const { shownMap, isReadOnly, applyEdit, closePanel } = useCanvas();
  const { id } = connection;
  const isToCenter = hasEndpoint(connection, CENTER_ID);

  function applyChanges(changes: ConnectionChanges): void {
    applyEdit(map => updateConnection(map, id, changes));
  }

  function removeConnection(): void {
    applyEdit(map => deleteConnection(map, id));
    closePanel();
  }

  return (
    <PanelContent
      title={getConnectionName(shownMap, connection)}
      deleteAction={{ label: 'Delete connection', onPress: removeConnection }}
    >
      <ChipGroup
        label="Strength"
        options={STRENGTH_OPTIONS}
        value={connection.strength}
        isDisabled={isReadOnly}
        onChange={strength => applyChanges({ strength })}
      />
      <ChipGroup
        label={
          isToCenter
            ? `Energy flow, seen from ${shownMap.centerLabel}`
            : 'Energy flow'
        }
        options={getDirectionOptions(shownMap, connection)}
        columnCount={isToCenter ? undefined : 2}
        value={connection.direction}
        isDisabled={isReadOnly}
        onChange={direction => applyChanges({ direction })}
      />
      <ChipGroup
        label="Contact"
        options={FREQUENCY_OPTIONS}
        value={connection.frequency}
        isDisabled={isReadOnly}
        onChange={frequency => applyChanges({ frequency })}
      />
      <LiveTextField
        label="Line label"
        isLabelHidden
        placeholder={
          isReadOnly ? 'No words on the line' : 'Add a few words to the line'
        }
        value={connection.label ?? ''}
        maxLength={TEXT_LIMITS.connectionLabel}
        edit={(map, text) => updateConnection(map, id, { label: text || null })}
      />
    </PanelContent>
  );
}
