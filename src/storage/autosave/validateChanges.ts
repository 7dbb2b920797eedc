import type Joi from 'joi';
import { findExceededCapacity } from '../../domain/capacity';
import type { Ecomap } from '../../domain/ecomap';
import { LIMITS } from '../../domain/limits';
import {
  annotationSchema,
  connectionSchema,
  ecomapSchema,
  findConnectionProblem,
  nodeSchema,
  reviewSchema,
  VALIDATION_OPTIONS,
} from '../../domain/schema';

interface Entity {
  id: string;
}

function isValid(value: object, schema: Joi.Schema): boolean {
  return !schema.validate(value, VALIDATION_OPTIONS).error;
}

function isValidList(
  schema: Joi.Schema,
  validEntities: Entity[] = [],
  entities: Entity[] = [],
): boolean {
  if (entities === validEntities) {
    return true;
  }
  const checkedEntities = new Set(validEntities);
  return (
    new Set(entities.map(({ id }) => id)).size === entities.length &&
    entities.every(
      entity => checkedEntities.has(entity) || isValid(entity, schema),
    )
  );
}

/**
 * Returns true if import would accept map. Validating every entity takes too
 * long for an autosave, so those that map shares with validMap are skipped.
 */
export function isValidSuccessor(validMap: Ecomap, map: Ecomap): boolean {
  const emptyLists = {
    nodes: [],
    connections: [],
    annotations: [],
    reviews: [],
  };
  return (
    isValid({ ...map, ...emptyLists }, ecomapSchema) &&
    map.nodes.length <= LIMITS.nodeCount &&
    (map.reviews?.length ?? 0) <= LIMITS.reviewCount &&
    isValidList(nodeSchema, validMap.nodes, map.nodes) &&
    isValidList(connectionSchema, validMap.connections, map.connections) &&
    isValidList(annotationSchema, validMap.annotations, map.annotations) &&
    isValidList(reviewSchema, validMap.reviews, map.reviews) &&
    !findConnectionProblem(map) &&
    !findExceededCapacity(map)
  );
}
