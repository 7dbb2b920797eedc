import Joi from 'joi';
import type { CaseDetails, Center, Ecomap } from '../ecomap';
import { centerFields, detailFields } from '../schema';
import { applyChanges, assertValid } from './entities';

const centerSchema = Joi.object(centerFields);
const detailsSchema = Joi.object(detailFields);

function hasSameMembers(first: string[], second: string[]): boolean {
  return (
    first.length === second.length &&
    first.every((member, index) => member === second[index])
  );
}

/** A person has no members, so changing the type to 'person' clears them. */
export function updateCenter(map: Ecomap, changes: Partial<Center>): Ecomap {
  const { centerType, centerLabel, centerMembers } = { ...map, ...changes };
  const members = centerType === 'family' ? centerMembers : [];
  const result = applyChanges(map, {
    centerType,
    centerLabel,
    centerMembers: hasSameMembers(members, map.centerMembers)
      ? map.centerMembers
      : members,
  });
  assertValid(result, centerSchema);
  return result;
}

/** An undefined value removes that case detail. */
export function updateDetails(
  map: Ecomap,
  changes: CaseDetails & { title?: string },
): Ecomap {
  const result = applyChanges<Ecomap>(map, changes);
  assertValid(result, detailsSchema);
  return result;
}
