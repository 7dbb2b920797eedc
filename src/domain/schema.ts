import Joi from 'joi';
import moment from 'moment';
import { findExceededCapacity } from './capacity';
import { isCalendarDate } from './dates';
import {
  CATEGORIES,
  CENTER_ID,
  CENTER_TYPES,
  DIRECTIONS,
  FREQUENCIES,
  SCHEMA_VERSION,
  STRENGTHS,
  type Ecomap,
  type InkPoint,
  type MapState,
} from './ecomap';
import { getPairKey } from './endpoints';
import { LIMITS, TEXT_LIMITS } from './limits';
import { countCodePoints } from './text';

const MAX_ID_LENGTH = 128;

/** Joi's max() counts UTF-16 units, which would count an emoji twice. */
function createTextSchema(limit: number): Joi.StringSchema {
  return Joi.string().custom((text: string, helpers) =>
    countCodePoints(text) > limit
      ? helpers.error('string.max', { limit })
      : text,
  );
}

function createNameSchema(limit: number): Joi.StringSchema {
  return createTextSchema(limit)
    .custom((text: string, helpers) =>
      text.trim() === '' ? helpers.error('string.empty') : text,
    )
    .required();
}

const calendarDateSchema = Joi.string().custom((text: string, helpers) =>
  isCalendarDate(text) ? text : helpers.error('string.isoDate'),
);

/** The rules of each typed field. Forms, edits and import all use these. */
export const fieldSchemas = {
  title: createNameSchema(TEXT_LIMITS.title),
  centerType: Joi.valid(...CENTER_TYPES).required(),
  centerLabel: createNameSchema(TEXT_LIMITS.centerLabel),
  centerMember: createNameSchema(TEXT_LIMITS.centerMember).optional(),
  nodeLabel: createNameSchema(TEXT_LIMITS.nodeLabel),
  customName: createNameSchema(TEXT_LIMITS.customName),
  notes: createTextSchema(TEXT_LIMITS.notes).allow(''),
  connectionLabel: createTextSchema(TEXT_LIMITS.connectionLabel).allow(''),
  annotationText: createNameSchema(TEXT_LIMITS.annotationText),
  assessmentDate: calendarDateSchema,
  caseReference: createTextSchema(TEXT_LIMITS.caseReference).allow(''),
  author: createTextSchema(TEXT_LIMITS.author).allow(''),
};

const idSchema = Joi.string().max(MAX_ID_LENGTH).required();
const coordinateSchema = Joi.number()
  .min(-LIMITS.coordinate)
  .max(LIMITS.coordinate)
  .required();
const colorSchema = Joi.string()
  .pattern(/^#([0-9a-f]{3}){1,2}$/i, 'colour')
  .required();
// Joi's isoDate() accepts 30 February, which moment then formats as "Invalid date".
const timestampSchema = Joi.string()
  .custom((text: string, helpers) =>
    moment(text, moment.ISO_8601, true).isValid()
      ? text
      : helpers.error('string.isoDate'),
  )
  .required();

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= LIMITS.coordinate;
}

function isInkPoint(point: Partial<InkPoint> | null): boolean {
  return (
    isCoordinate(point?.x) &&
    isCoordinate(point?.y) &&
    typeof point?.p === 'number' &&
    point.p >= 0 &&
    point.p <= 1
  );
}

// A Joi object for each of 250,000 points takes seconds, so one rule checks them all.
const inkPointsSchema = Joi.any()
  .custom((points: unknown, helpers) =>
    Array.isArray(points) && points.length > 0 && points.every(isInkPoint)
      ? points
      : helpers.error('ink.points'),
  )
  .required();

export const nodeSchema = Joi.object({
  id: idSchema.invalid(CENTER_ID),
  mapId: idSchema,
  category: Joi.valid(...CATEGORIES).required(),
  customName: Joi.when('category', {
    is: 'custom',
    then: fieldSchemas.customName,
    otherwise: createTextSchema(TEXT_LIMITS.customName)
      .allow('', null)
      .default(null),
  }),
  label: fieldSchemas.nodeLabel,
  notes: fieldSchemas.notes.default(''),
  color: colorSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  pinned: Joi.boolean().required(),
});

export const connectionSchema = Joi.object({
  id: idSchema,
  mapId: idSchema,
  fromId: idSchema,
  toId: idSchema,
  strength: Joi.valid(...STRENGTHS).required(),
  direction: Joi.valid(...DIRECTIONS).required(),
  frequency: Joi.valid(...FREQUENCIES).required(),
  label: fieldSchemas.connectionLabel.allow(null).default(null),
});

const nullSchema = Joi.valid(null).default(null);

export const annotationSchema = Joi.object({
  id: idSchema,
  mapId: idSchema,
  kind: Joi.valid('text', 'ink').required(),
  x: coordinateSchema,
  y: coordinateSchema,
  text: Joi.when('kind', {
    is: 'text',
    then: createTextSchema(TEXT_LIMITS.annotationText).allow('').required(),
    otherwise: nullSchema,
  }),
  points: Joi.when('kind', {
    is: 'ink',
    then: inkPointsSchema,
    otherwise: nullSchema,
  }),
  strokeWidth: Joi.number().min(0).max(LIMITS.strokeWidth).required(),
  color: colorSchema,
  anchorNodeId: idSchema.optional().empty(null),
});

export const centerFields = {
  centerType: fieldSchemas.centerType,
  centerLabel: fieldSchemas.centerLabel,
  centerMembers: Joi.array()
    .items(fieldSchemas.centerMember)
    .max(LIMITS.centerMemberCount)
    .when('centerType', { is: 'person', then: Joi.array().max(0) })
    .default([]),
};

export const detailFields = {
  title: fieldSchemas.title,
  assessmentDate: fieldSchemas.assessmentDate.empty(null),
  caseReference: fieldSchemas.caseReference.empty(null),
  author: fieldSchemas.author.empty(null),
};

/** Joi checks an array's length after its items; this refuses an oversized array first. */
function createEntityListSchema(
  itemSchema: Joi.ObjectSchema,
  maxCount: number,
): Joi.ArraySchema {
  return Joi.array()
    .max(maxCount)
    .when('.length', {
      is: Joi.number().max(maxCount),
      then: Joi.array().items(itemSchema).unique('id'),
    });
}

const MAX_CONNECTION_COUNT = (LIMITS.nodeCount * (LIMITS.nodeCount + 1)) / 2;

const stateFields = {
  ...centerFields,
  nodes: createEntityListSchema(nodeSchema, LIMITS.nodeCount).required(),
  connections: createEntityListSchema(
    connectionSchema,
    MAX_CONNECTION_COUNT,
  ).required(),
  annotations: createEntityListSchema(
    annotationSchema,
    LIMITS.inkStrokeCount + LIMITS.textAnnotationCount,
  ).required(),
};

/** Returns the error code of the first connection rule that state breaks. */
export function findConnectionProblem({
  nodes,
  connections,
}: MapState): string | undefined {
  const endpointIds = new Set([CENTER_ID, ...nodes.map(({ id }) => id)]);
  if (
    connections.some(
      ({ fromId, toId }) => !endpointIds.has(fromId) || !endpointIds.has(toId),
    )
  ) {
    return 'connection.dangling';
  }
  if (connections.some(({ fromId, toId }) => fromId === toId)) {
    return 'connection.selfLoop';
  }
  return new Set(connections.map(getPairKey)).size < connections.length
    ? 'connection.duplicate'
    : undefined;
}

function checkConnections(
  state: MapState,
  helpers: Joi.CustomHelpers,
): MapState | Joi.ErrorReport {
  const errorCode = findConnectionProblem(state);
  return errorCode ? helpers.error(errorCode) : state;
}

export const reviewSchema = Joi.object({
  id: idSchema,
  date: calendarDateSchema.required(),
  author: detailFields.author,
  state: Joi.object(stateFields).custom(checkConnections).required(),
});

export const ecomapSchema = Joi.object<Ecomap>({
  schemaVersion: Joi.valid(SCHEMA_VERSION).required(),
  id: idSchema,
  ...detailFields,
  templateId: idSchema.optional().allow(null).default(null),
  viewport: Joi.object({
    x: coordinateSchema,
    y: coordinateSchema,
    zoom: Joi.number().min(LIMITS.minZoom).max(LIMITS.maxZoom).required(),
  }).required(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...stateFields,
  reviews: createEntityListSchema(reviewSchema, LIMITS.reviewCount).empty(null),
})
  .custom(checkConnections)
  .custom((map: Ecomap, helpers) => {
    const capacityName = findExceededCapacity(map);
    return capacityName ? helpers.error(`capacity.${capacityName}`) : map;
  })
  .required();

/** Unknown fields pass through, and no value is coerced or rewritten. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  allowUnknown: true,
  convert: false,
};
