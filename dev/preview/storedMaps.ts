import { strToU8, zipSync } from 'fflate';
import type { Ecomap } from '../../src/domain/ecomap';
import { createFileName } from '../../src/domain/fileName';
import { readArchive } from '../../src/storage/archive';
import { createSampleLibrary } from '../samples/sampleLibrary';
import type { PreviewServices } from './createPreviewServices';

async function listMapFileNames({
  fileSystem,
}: PreviewServices): Promise<string[]> {
  await fileSystem.makeDirectory(fileSystem.mapsDirectory);
  const files = await fileSystem.listDirectory(fileSystem.mapsDirectory);
  return files.map(file => file.name);
}

/** Adds window.initialMaps, or sample maps until the library holds mapCount. */
export async function storeInitialMaps(
  services: PreviewServices,
  mapCount: number,
): Promise<void> {
  const { fileSystem, clock } = services;
  const fileNames = await listMapFileNames(services);
  const maps =
    window.initialMaps ??
    createSampleLibrary(mapCount, clock.getTime()).slice(fileNames.length);
  for (const map of maps) {
    const fileName = createFileName(map.title, 'ecomap', fileNames);
    fileNames.push(fileName);
    await fileSystem.writeBytes(
      `${fileSystem.mapsDirectory}/${fileName}`,
      zipSync({ 'map.json': strToU8(JSON.stringify(map)) }),
    );
  }
}

/** Reads the .ecomap files on the fake device, without any unsaved edit. */
export async function readStoredMaps(
  services: PreviewServices,
): Promise<Ecomap[]> {
  const fileNames = await listMapFileNames(services);
  return Promise.all(
    fileNames.map(name =>
      readArchive(`${services.fileSystem.mapsDirectory}/${name}`, services),
    ),
  );
}
