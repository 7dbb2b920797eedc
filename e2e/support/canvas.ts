import { DIRECTIONS } from '../../src/domain/ecomap';
import { getEndpointLabel } from '../../src/domain/endpoints';
import {
  CATEGORY_NAMES,
  FREQUENCY_NAMES,
  STRENGTH_NAMES,
} from '../../src/domain/vocabulary';
import { expect, getButton } from './app';
import { getElementPoint, longPressAndDrag, tapElement } from './pointer';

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

async function enterNode(page, node) {
  if (node.category === 'custom') {
    await getButton(page, 'Add').tap();
    await getButton(page, 'Custom…').tap();
    await getField(page, 'Name').fill(node.customName);
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await getField(page, 'Label').fill(node.label);
  } else {
    await addSystem(page, CATEGORY_NAMES[node.category], node.label);
  }
  await getField(page, 'Notes').fill(node.notes ?? '');
}

async function enterConnection(page, map, connection) {
  const [fromLabel, toLabel] = [connection.fromId, connection.toId].map(id =>
    getEndpointLabel(map, id),
  );
  await longPressAndDrag(
    page,
    await getElementPoint(page, fromLabel),
    await getElementPoint(page, toLabel),
  );
  await getChip(page, STRENGTH_NAMES[connection.strength]).tap();
  await page
    .getByRole('radiogroup', { name: /^Energy flow/ })
    .getByRole('radio')
    .nth(DIRECTIONS.indexOf(connection.direction))
    .tap();
  await getChip(page, FREQUENCY_NAMES[connection.frequency]).tap();
  await getField(page, 'Line label').fill(connection.label ?? '');
  await closeEditor(page);
}

/** Builds map by touch, starting from an empty Library. */
export async function enterMap(page, map) {
  await getButton(page, 'Create your first ecomap').tap();
  if (map.centerType === 'family') {
    await getChip(page, 'Family').tap();
  }
  await page.getByRole('dialog').getByRole('textbox').fill(map.centerLabel);
  for (const [index, member] of map.centerMembers.entries()) {
    await getButton(page, 'Add a member').tap();
    await getField(page, `Member ${index + 1}`).fill(member);
  }
  await getButton(page, 'Create').tap();
  for (const node of map.nodes) {
    await enterNode(page, node);
  }
  await closeEditor(page);
  for (const connection of map.connections) {
    await enterConnection(page, map, connection);
  }
}
