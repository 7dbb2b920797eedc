import type { Ecomap } from '../../src/domain/ecomap';
import { updateNode } from '../../src/domain/edits/nodeEdits';
import type { MapSession, StorageLocation } from '../../src/storage/MapLibrary';
import { createFamilyMap } from '../samples/sampleMaps';
import { launchDevice, type TestDevice } from './TestDevice';

export const LOCAL_PATH = '/documents/Alvarez family.ecomap';
export const CLOUD_PATH = '/cloud/Alvarez family.ecomap';
export const MAP_PATHS = { local: LOCAL_PATH, cloud: CLOUD_PATH };
export const LOCATIONS: StorageLocation[] = ['local', 'cloud'];

/** The edit that the storage tests make and then look for. */
export function setNotes(map: Ecomap, notes: string): Ecomap {
  return updateNode(map, 'carmen', { notes });
}

export function getNotes(map: Ecomap): string | undefined {
  return map.nodes.find(({ id }) => id === 'carmen')?.notes;
}

export function createTitledMap(title: string, time?: number): Ecomap {
  return { ...createFamilyMap(time), title };
}

/** Launches a device whose only map, the sample family, is open. */
export async function openFamilyMap(location?: StorageLocation): Promise<{
  device: TestDevice;
  key: string;
  session: MapSession;
  map: Ecomap;
}> {
  const device = await launchDevice(location);
  const key = await device.library.createMap(createFamilyMap());
  const session = await device.library.openMap(key);
  return { device, key, session, map: session.initialMap };
}

/** Records map and advances Jest's fake timers by less than the autosave delay. */
export async function logEdit(session: MapSession, map: Ecomap): Promise<void> {
  session.recordEdit(map);
  await jest.advanceTimersByTimeAsync(100);
}
