import Joi from 'joi';
import { findExceededCapacity } from '../capacity';
import type { Ecomap } from '../ecomap';
import { LIMITS } from '../limits';
import { VALIDATION_OPTIONS } from '../schema';
import { EditError } from './EditError';

/** Throws if import would refuse value, so that the editor cannot store it. */
export function assertValid(value: object, schema: Joi.Schema): void {
  Joi.assert(value, schema, VALIDATION_OPTIONS);
}

export function assertCapacity(map: Ecomap): void {
  const capacityName = findExceededCapacity(map);
  if (capacityName) {
    throw new EditError(capacityName);
  }
}

/** Rounds to 0.1 pt and clamps to the coordinate limit. */
export function normalizeCoordinate(value: number): number {
  const clampedValue = Math.min(
    Math.max(value, -LIMITS.coordinate),
    LIMITS.coordinate,
  );
  // Adding 0 turns -0 into 0, as a JSON round trip does.
  return Math.round(clampedValue * 10) / 10 + 0;
}

/** Returns target itself if changes alter nothing. */
export function applyChanges<T extends object>(
  target: T,
  changes: Partial<T>,
): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every(key => target[key] === changes[key])
    ? target
    : { ...target, ...changes };
}

/** Returns entities itself if transform returns each entity unchanged. */
export function mapEntities<T>(
  entities: T[],
  transform: (entity: T) => T,
): T[] {
  const result = entities.map(transform);
  return result.every((entity, index) => entity === entities[index])
    ? entities
    : result;
}

/** Returns entities itself if isRemoved matches none. */
export function removeEntities<T>(
  entities: T[],
  isRemoved: (entity: T) => boolean,
): T[] {
  return entities.some(isRemoved)
    ? entities.filter(entity => !isRemoved(entity))
    : entities;
}

export function updateEntity<T extends { id: string }>(
  entities: T[],
  id: string,
  changes: Partial<T>,
  schema: Joi.Schema,
): T[] {
  return mapEntities(entities, entity => {
    if (entity.id !== id) {
      return entity;
    }
    const updatedEntity = applyChanges(entity, changes);
    assertValid(updatedEntity, schema);
    return updatedEntity;
  });
}
