import { createId } from '../domain/createId';
import type { Ecomap, MapState } from '../domain/ecomap';
import { TEXT_LIMITS } from '../domain/limits';
import { truncateText } from '../domain/text';

const COPY_SUFFIX = ' copy';

function setMapId<T extends MapState>(state: T, mapId: string): T {
  return {
    ...state,
    nodes: state.nodes.map(node => ({ ...node, mapId })),
    connections: state.connections.map(item => ({ ...item, mapId })),
    annotations: state.annotations.map(item => ({ ...item, mapId })),
  };
}

/** Returns map under a new id, so that it is no longer a version of any other file. */
export function assignNewId(map: Ecomap): Ecomap {
  const id = createId();
  return {
    ...setMapId(map, id),
    id,
    reviews: map.reviews?.map(review => ({
      ...review,
      state: setMapId(review.state, id),
    })),
  };
}

/** Returns an independent copy of map, with its reviews, created at timestamp. */
export function duplicateEcomap(map: Ecomap, timestamp: string): Ecomap {
  const maxLength = TEXT_LIMITS.title - COPY_SUFFIX.length;
  return {
    ...assignNewId(map),
    title: truncateText(map.title, maxLength).trimEnd() + COPY_SUFFIX,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
