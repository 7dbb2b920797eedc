import { createId } from './createId';
import {
  SCHEMA_VERSION,
  type Center,
  type Ecomap,
  type Viewport,
} from './ecomap';

export const DEFAULT_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

/** Returns a map with only its centre, titled after it. time is in milliseconds since the epoch. */
export function createEcomap(center: Center, time: number): Ecomap {
  const timestamp = new Date(time).toISOString();
  return {
    id: createId(),
    title: center.centerLabel,
    centerType: center.centerType,
    centerLabel: center.centerLabel,
    centerMembers: center.centerType === 'family' ? center.centerMembers : [],
    templateId: null,
    viewport: DEFAULT_VIEWPORT,
    createdAt: timestamp,
    updatedAt: timestamp,
    schemaVersion: SCHEMA_VERSION,
    nodes: [],
    connections: [],
    annotations: [],
  };
}
