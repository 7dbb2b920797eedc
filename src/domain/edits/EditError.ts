import type { CapacityName } from '../capacity';

export type EditErrorCode =
  | CapacityName
  | 'nodeCount'
  | 'reviewCount'
  | 'selfLoop'
  | 'duplicateConnection';

/** An edit that the map's rules refuse. The map is unchanged. */
export class EditError extends Error {
  constructor(readonly code: EditErrorCode) {
    super(`Edit refused by the rule "${code}"`);
  }
}
