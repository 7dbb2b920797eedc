import { expect, getButton } from './app';
import { tapElement } from './pointer';

export function getEditor(page) {
  return page.getByRole('region', { name: 'Editor' });
}

export function getChip(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function closeEditor(page) {
  await getButton(getEditor(page), 'Close').tap();
}

/** Adds a system of a standard category and leaves its editor open. */
export async function addSystem(page, categoryName, label?) {
  await getButton(page, 'Add').tap();
  await getButton(page, categoryName).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  if (label) {
    await getField(page, 'Label').fill(label);
  }
}

/** Taps the connection, then each of the chips, and closes the chip bar. */
export async function editConnection(page, name, chipNames) {
  await tapElement(page, `Connection: ${name}`);
  for (const chipName of chipNames) {
    await getChip(page, chipName).tap();
  }
  await closeEditor(page);
}

export async function deleteConnectedSystem(page, label) {
  await tapElement(page, label);
  await getButton(page, 'Delete system').tap();
  await getButton(page, 'Delete').tap();
}

/** Returns the fields that edits change. */
export function getContent({
  centerType,
  centerLabel,
  centerMembers,
  nodes,
  connections,
  annotations,
}) {
  return {
    centerType,
    centerLabel,
    centerMembers,
    nodes,
    connections,
    annotations,
  };
}

export function findById(entities, id) {
  return entities.find(entity => entity.id === id);
}
