import type { Ecomap } from '../../src/domain/ecomap';
import { createRandomMap } from './randomMaps';
import { createFamilyMap } from './sampleMaps';

const TITLES = [
  'Client A, intake',
  'J.M. discharge plan',
  'Okafor household',
  'Client B, review',
  'Practice map',
];
const UPDATE_INTERVAL_MS = 19 * 60 * 60 * 1000;

/** Returns mapCount invented maps, the first updated at time and each further one earlier. */
export function createSampleLibrary(mapCount: number, time: number): Ecomap[] {
  return Array.from({ length: mapCount }, (_, index) => {
    if (index === 0) {
      return createFamilyMap(time);
    }
    return {
      ...createRandomMap({
        seed: index,
        nodeCount: 4 + (index % 6),
        systemConnectionCount: index % 3,
      }),
      title: TITLES[index - 1] ?? `Client ${index + 1}`,
      updatedAt: new Date(time - index * UPDATE_INTERVAL_MS).toISOString(),
    };
  });
}
