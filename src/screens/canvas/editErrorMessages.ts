import type { EditErrorCode } from '../../domain/edits/EditError';
import { LIMITS } from '../../domain/limits';

const INK_LIMIT_MESSAGE =
  'This ecomap has no room for more drawing. Erase some strokes or delete an earlier review.';

export const EDIT_ERROR_MESSAGES: Record<EditErrorCode, string> = {
  nodeCount: `An ecomap holds up to ${LIMITS.nodeCount} systems. Delete one to add another.`,
  reviewCount: `An ecomap keeps up to ${LIMITS.reviewCount} reviews. Delete one to start another.`,
  inkPointCount: INK_LIMIT_MESSAGE,
  inkStrokeCount: INK_LIMIT_MESSAGE,
  textAnnotationCount:
    'This ecomap has no room for more notes. Delete a note or an earlier review.',
  selfLoop: "A system can't be connected to itself.",
  duplicateConnection:
    'These two are already connected. You can change their connection here.',
};
