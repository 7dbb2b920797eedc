import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { getButton, setForeground } from './app';

export const CORRUPT_BYTES = strToU8('not a zip');

export function createArchive(map) {
  return zipSync({ 'map.json': strToU8(JSON.stringify(map)) });
}

export async function readDownloadedMap(download) {
  const entries = unzipSync(await readFile(await download.path()));
  return JSON.parse(strFromU8(entries['map.json']));
}

export function getCards(page, title = '') {
  return page.getByRole('button', { name: `Open ${title}` });
}

export function getMapCount(page) {
  return page.getByTestId('map-count');
}

export async function selectAction(page, title, action) {
  await getButton(page, `Actions for ${title}`).tap();
  await getButton(page, action).tap();
}

export function writeDeviceFile(page, path, bytes) {
  return page.evaluate(
    file =>
      window.preview.services.fileSystem.writeBytes(
        file.path,
        new Uint8Array(file.bytes),
      ),
    { path, bytes: [...bytes] },
  );
}

export function listDeviceFiles(page, directory) {
  return page.evaluate(async path => {
    const files = await window.preview.services.fileSystem.listDirectory(path);
    return files.map(file => file.name);
  }, directory);
}

/** Acts as the user who changes files in the file browser and then returns to the app. */
export async function runInBackground(page, task) {
  await setForeground(page, false);
  await task();
  await setForeground(page, true);
}

export function setDiskFull(page, isDiskFull) {
  return page.evaluate(value => {
    window.preview.services.fileSystem.isDiskFull = value;
  }, isDiskFull);
}
