/** @jest-environment node */
import { BUNDLED_TEMPLATES } from '../bundledTemplates';
import { createEcomap } from '../createEcomap';
import { parseEcomap } from '../parseEcomap';
import { applyTemplate, createTemplateNodes } from '../templates';

const EMPTY_MAP = createEcomap(
  { centerType: 'person', centerLabel: 'Client A', centerMembers: [] },
  0,
);

test('at least ten templates are bundled, each with its own id', () => {
  const ids = new Set(BUNDLED_TEMPLATES.map(template => template.id));
  expect(ids.size).toBe(BUNDLED_TEMPLATES.length);
  expect(ids.size).toBeGreaterThanOrEqual(10);
});

test('the free templates are the first two', () => {
  expect(BUNDLED_TEMPLATES.filter(template => !template.premium)).toEqual(
    BUNDLED_TEMPLATES.slice(0, 2),
  );
});

test.each(BUNDLED_TEMPLATES)(
  '$name gives a valid map with its systems and no connections',
  template => {
    expect(parseEcomap(applyTemplate(EMPTY_MAP, template))).toMatchObject({
      templateId: template.id,
      nodes: template.nodes,
      connections: [],
    });
  },
);

test('createTemplateNodes returns the nodes in ring order', () => {
  expect(
    createTemplateNodes({ recreation: ['Choir'], family: ['Mother', 'Aunt'] }),
  ).toEqual([
    { category: 'family', label: 'Mother' },
    { category: 'family', label: 'Aunt' },
    { category: 'recreation', label: 'Choir' },
  ]);
});
