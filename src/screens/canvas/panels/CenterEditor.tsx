import { useState, type ReactElement } from 'react';
import { CenterTypeChips } from '../../../components/common/CenterTypeChips';
import { MemberFields } from '../../../components/common/MemberFields';
import { useGraphics } from '../../../contexts/AppStateContext';
import { applyAutoLayout } from '../../../diagram/layout/autoLayout';
import { getNodeRadius } from '../../../diagram/layout/nodeRadius';
import { getCenterRadius } from '../../../diagram/nodes/centerElement';
import { createId } from '../../../domain/createId';
import type { Center, CenterType, Ecomap } from '../../../domain/ecomap';
import { updateCenter } from '../../../domain/edits/mapEdits';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { useCanvas } from '../CanvasContext';
import { LiveTextField } from './LiveTextField';
import { PanelContent } from './PanelContent';

/** The room that a line with two arrowheads and its badge needs. */
const MIN_LINE_LENGTH = 60;

export function CenterEditor(): ReactElement {
  const { shownMap, isReadOnly, applyEdit } = useCanvas();
  const graphics = useGraphics();
  const [membersMergeKey] = useState(createId);
  // Kept so that switching to Person and back restores the members.
  const [members, setMembers] = useState(shownMap.centerMembers);

  /** Lays the systems out again if the centre has grown into one. */
  function changeCenter(map: Ecomap, changes: Partial<Center>): Ecomap {
    const result = updateCenter(map, changes);
    const radius = getCenterRadius(result, graphics);
    const minDistance =
      radius + MIN_LINE_LENGTH + getNodeRadius(map.nodes.length);
    const isCrowded =
      radius > getCenterRadius(map, graphics) &&
      map.nodes.some(
        ({ x, y, pinned }) => !pinned && Math.hypot(x, y) < minDistance,
      );
    return isCrowded ? applyAutoLayout(result, graphics) : result;
  }

  function changeType(centerType: CenterType): void {
    applyEdit(map => changeCenter(map, { centerType, centerMembers: members }));
  }

  function changeMembers(centerMembers: string[]): void {
    setMembers(centerMembers);
    applyEdit(map => changeCenter(map, { centerMembers }), membersMergeKey);
  }

  return (
    <PanelContent title="Centre">
      <CenterTypeChips
        value={shownMap.centerType}
        isDisabled={isReadOnly}
        onChange={changeType}
      />
      <LiveTextField
        label="Name or initials"
        autoCapitalize="words"
        value={shownMap.centerLabel}
        maxLength={TEXT_LIMITS.centerLabel}
        rule={{
          schema: fieldSchemas.centerLabel,
          message: 'Enter a name or initials for the centre.',
        }}
        edit={(map, centerLabel) => changeCenter(map, { centerLabel })}
      />
      {shownMap.centerType === 'family' && (
        <MemberFields
          initialMembers={members}
          isReadOnly={isReadOnly}
          onChange={changeMembers}
        />
      )}
    </PanelContent>
  );
}
