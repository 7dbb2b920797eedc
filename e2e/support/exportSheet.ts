import { readFile } from 'node:fs/promises';

export function getSheet(page) {
  return page.getByRole('dialog', { name: 'Export' });
}

export function getSwitch(page, name) {
  return getSheet(page).getByRole('switch', { name });
}

export function chooseFormat(page, name) {
  return getSheet(page).getByRole('radio', { name }).tap();
}

/** Returns the file that the fake share sheet downloads. */
export async function shareFile(page, buttonName = /^Share /) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getSheet(page).getByRole('button', { name: buttonName }).tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
