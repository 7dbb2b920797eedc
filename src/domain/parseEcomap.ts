import type Joi from 'joi';
import { SCHEMA_VERSION, type Ecomap } from './ecomap';
import { LIMITS } from './limits';
import { MapFileError } from './MapFileError';
import { ecomapSchema, VALIDATION_OPTIONS } from './schema';

const MAP_PROBLEMS: Record<string, string> = {
  'connection.dangling':
    'A connection leads to a system that is not on the ecomap.',
  'connection.selfLoop': 'A connection joins a system to itself.',
  'connection.duplicate': 'The same two systems are connected more than once.',
  'capacity.inkPointCount': 'It has more drawing than an ecomap can hold.',
  'capacity.inkStrokeCount': `It has more than ${LIMITS.inkStrokeCount} pen strokes.`,
  'capacity.textAnnotationCount': `It has more than ${LIMITS.textAnnotationCount} text notes.`,
};

const ENTITY_NAMES: Record<string, string> = {
  nodes: 'system',
  connections: 'connection',
  annotations: 'annotation',
  centerMembers: 'family member',
  reviews: 'review',
};

/** Turns the path ['nodes', 2, 'label'] into: “label” of system 3. */
function describePath(path: (string | number)[]): string {
  const parts = path.flatMap((segment, index) => {
    if (typeof segment === 'number') {
      return `${ENTITY_NAMES[path[index - 1]]} ${segment + 1}`;
    }
    return typeof path[index + 1] === 'number' || segment === 'state'
      ? []
      : `“${segment}”`;
  });
  return parts.reverse().join(' of ');
}

function describeProblem({
  type,
  path,
  context,
}: Joi.ValidationErrorItem): string {
  if (type in MAP_PROBLEMS) {
    return MAP_PROBLEMS[type];
  }
  if (path.length === 0) {
    return 'It does not contain an ecomap.';
  }
  if (type === 'array.max' && context?.limit === 0) {
    return 'Its centre is one person, but it lists family members.';
  }
  const location = describePath(path);
  switch (type) {
    case 'array.max':
      return `It has more than ${context?.limit} ${
        ENTITY_NAMES[path[path.length - 1]]
      }s.`;
    case 'array.unique':
      return `The id of ${location} is used twice.`;
    case 'any.required':
    case 'string.empty':
      return `The value for ${location} is missing.`;
    case 'string.max':
      return `The value for ${location} is longer than ${context?.limit} characters.`;
    case 'number.min':
    case 'number.max':
      return `The value for ${location} is out of range.`;
    default:
      return `The value for ${location} is not valid.`;
  }
}

/** Validates the parsed content of map.json, keeping unknown fields. Throws a MapFileError. */
export function parseEcomap(content: unknown): Ecomap {
  const schemaVersion = (content as Partial<Ecomap> | null)?.schemaVersion;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new MapFileError(
      'It was made with a newer version of Kithmap. Update the app to open it.',
    );
  }
  const { error, value } = ecomapSchema.validate(content, VALIDATION_OPTIONS);
  if (error) {
    throw new MapFileError(describeProblem(error.details[0]));
  }
  return value;
}
