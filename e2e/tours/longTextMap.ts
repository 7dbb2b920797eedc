import { createFamilyMap } from '../../dev/samples/sampleMaps';
import { addTextAnnotation } from '../../src/domain/edits/annotationEdits';
import { updateConnection } from '../../src/domain/edits/connectionEdits';
import { updateCenter, updateDetails } from '../../src/domain/edits/mapEdits';
import {
  deleteNode,
  setNodeCategory,
  updateNode,
} from '../../src/domain/edits/nodeEdits';
import { startReview } from '../../src/domain/edits/reviewEdits';
import { LIMITS, TEXT_LIMITS } from '../../src/domain/limits';

/** Returns text repeated to exactly length characters. */
function repeatText(text, length) {
  return `${text.padEnd(length - 1, ` ${text}`).slice(0, length - 1)}x`;
}

export const LONG_TEXT = {
  title: repeatText(
    'Featherstonehaugh-Okonkwo reassessment',
    TEXT_LIMITS.title,
  ),
  centerLabel: repeatText('Featherstonehaugh-Okonkwo', TEXT_LIMITS.centerLabel),
  nodeLabel: repeatText('Community mental health team', TEXT_LIMITS.nodeLabel),
  customName: repeatText('Multi-agency safeguarding', TEXT_LIMITS.customName),
};

/** Returns the sample family with each text field at its maximum length. */
export function createLongTextMap() {
  let map = updateCenter(createFamilyMap(Date.now()), {
    centerLabel: LONG_TEXT.centerLabel,
    centerMembers: [
      repeatText('Wilhelmina, 41, mother', TEXT_LIMITS.centerMember),
      'Mateo, 14',
    ],
  });
  map = updateDetails(map, {
    title: LONG_TEXT.title,
    caseReference: repeatText('CF-2041/NW', TEXT_LIMITS.caseReference),
    author: repeatText('Dr Oluwaseun Adeyemi-Whitworth', TEXT_LIMITS.author),
  });
  map = updateNode(setNodeCategory(map, 'parish', 'custom'), 'parish', {
    label: LONG_TEXT.nodeLabel,
    customName: LONG_TEXT.customName,
    notes: repeatText('Two buses each way.', TEXT_LIMITS.notes),
  });
  map = updateConnection(map, 'carmen-parish', {
    label: repeatText('They run the food bank', TEXT_LIMITS.connectionLabel),
  });
  return addTextAnnotation(
    map,
    'long-note',
    repeatText('Ask about transport.', TEXT_LIMITS.annotationText),
    { x: -640, y: -400 },
  );
}

/** Returns the long-text map with the maximum number of reviews, and changes since the last one. */
export function createReviewedMap() {
  let map = { ...createLongTextMap(), assessmentDate: '2026-01-15' };
  for (let index = 0; index < LIMITS.reviewCount; index++) {
    const month = String(index + 2).padStart(2, '0');
    map = startReview(map, `review-${index}`, `2026-${month}-15`);
  }
  map = updateConnection(map, 'center-parish', { strength: 'strong' });
  map = updateConnection(map, 'center-carmen', { strength: 'tenuous' });
  return deleteNode(map, 'housing');
}
