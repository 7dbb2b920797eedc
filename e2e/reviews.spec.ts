import { createFamilyMap } from '../dev/samples/sampleMaps';
import { readPdf } from '../dev/testing/readPdf';
import { deleteNode } from '../src/domain/edits/nodeEdits';
import { startReview } from '../src/domain/edits/reviewEdits';
import {
  expect,
  getButton,
  launchApp,
  launchCanvas,
  readSavedMap,
  test,
} from './support/app';
import {
  addSystem,
  closeEditor,
  deleteConnectedSystem,
  editConnection,
  enterMap,
  getChip,
  getEditor,
  getField,
} from './support/canvas';
import { chooseFormat, getSwitch, shareFile } from './support/exportSheet';
import { getElement, tapElement } from './support/pointer';

const KINSHIP_NODES = [
  {
    id: 'school',
    category: 'work_school',
    label: 'Hillside Primary',
    notes: 'Both nephews start in spring.',
  },
  { id: 'friends', category: 'friends', label: 'Old neighbours' },
  { id: 'chapel', category: 'religion', label: 'Bethel chapel' },
  { id: 'evenings', category: 'recreation', label: 'Evenings out' },
  {
    id: 'sitter',
    category: 'custom',
    customName: 'Respite',
    label: 'Vetted sitter',
  },
  {
    id: 'money',
    category: 'custom',
    customName: 'Income',
    label: 'Carer allowance',
  },
];

const KINSHIP_MAP = {
  centerType: 'family',
  centerLabel: 'Prentice household',
  centerMembers: [
    'Odile (aunt)',
    'Wendell (uncle)',
    'Tobias',
    'Marisol',
    'Ezra (nephew)',
    'Jonah (nephew)',
  ],
  nodes: KINSHIP_NODES,
  connections: [
    ['school', 'tenuous', 'toward', 'daily'],
    ['friends', 'tenuous', 'none', 'rare'],
    ['chapel', 'strong', 'mutual', 'weekly'],
    ['evenings', 'tenuous', 'none', 'rare'],
    ['sitter', 'stressful', 'none', 'rare', 'waiting list'],
    ['money', 'strong', 'toward', 'monthly'],
  ].map(([toId, strength, direction, frequency, label]) => ({
    fromId: 'center',
    toId,
    strength,
    direction,
    frequency,
    label,
  })),
};

/** Reviewed on 5 October 2026. The football club has been deleted since. */
const REVIEWED_MAP = deleteNode(
  startReview(
    { ...createFamilyMap(), assessmentDate: '2026-10-05' },
    'review',
    '2027-01-11',
  ),
  'football',
);

async function sharePdfText(page) {
  return (await readPdf((await shareFile(page)).bytes)).text;
}

test('a practitioner enters a household, reviews it and exports the results', async ({
  page,
}) => {
  test.slow();
  await launchApp(page);
  await enterMap(page, KINSHIP_MAP);

  await test.step('start a review and update the map', async () => {
    await getButton(page, 'Review').tap();
    await getButton(page, 'Start a review').tap();
    await editConnection(page, 'Vetted sitter', ['Tenuous']);
    await editConnection(page, 'Hillside Primary', ['Strong']);
    await editConnection(page, 'Old neighbours', ['Monthly']);
    await deleteConnectedSystem(page, 'Evenings out');
    await addSystem(page, 'Community', 'Carers group');
    await closeEditor(page);
  });

  await test.step('compare', async () => {
    await getButton(page, 'Compare').tap();
    await expect(getEditor(page).getByText(/: /)).toHaveText([
      'Carers group: system added',
      'Evenings out: system removed',
      'Hillside Primary: tenuous → strong',
      'Old neighbours: rare contact → monthly contact',
      'Vetted sitter: stressful → tenuous',
      'Evenings out: connection removed',
    ]);
  });

  await test.step('export the comparison', async () => {
    await getButton(page, 'Export').tap();
    expect(await sharePdfText(page)).toContain('Carers group: system added');
  });

  await test.step('export the summary', async () => {
    await chooseFormat(page, 'Summary');
    const summary = (await shareFile(page)).bytes.toString();
    expect(summary).toContain('Both nephews start in spring.');
    expect(summary).toContain('Vetted sitter: stressful → tenuous');
  });

  await test.step('export an anonymous PDF', async () => {
    await chooseFormat(page, 'PDF');
    await getSwitch(page, 'Hide names').tap();
    const text = await sharePdfText(page);
    expect(text).toContain('Community 1');
    const typedTexts = [
      KINSHIP_MAP.centerLabel,
      ...KINSHIP_MAP.centerMembers,
      ...KINSHIP_NODES.map(({ label }) => label),
      'Respite',
      'waiting list',
    ];
    expect(
      typedTexts.filter(typedText => text.includes(typedText.split(' ')[0])),
    ).toEqual([]);
  });
});

test.describe('a map with a review', () => {
  test.beforeEach(({ page }) => launchCanvas(page, REVIEWED_MAP));

  test('a date shows that earlier state', async ({ page }) => {
    await getChip(page, '5 Oct 2026').tap();
    await expect(getElement(page, 'Football club')).toBeAttached();
  });

  test('an earlier state is read-only', async ({ page }) => {
    await getChip(page, '5 Oct 2026').tap();
    await tapElement(page, 'Asthma clinic');
    await expect(getField(page, 'Notes')).not.toBeEditable();
    await expect(getButton(page, 'Add')).toBeDisabled();
  });

  test('an earlier state exports with its own date', async ({ page }) => {
    await getChip(page, '5 Oct 2026').tap();
    await getButton(page, 'Export').tap();
    expect(await sharePdfText(page)).toContain('5 October 2026');
  });

  test('a review is deleted after a confirmation', async ({ page }) => {
    await getButton(page, 'Review').tap();
    await getButton(page, 'Delete the review of 5 Oct 2026').tap();
    await getButton(page, 'Delete').tap();
    expect((await readSavedMap(page)).reviews).toEqual([]);
  });
});

test('undoing the deletion of the shown review stays on Now', async ({
  page,
}) => {
  await launchCanvas(page, REVIEWED_MAP);
  await getChip(page, '5 Oct 2026').tap();
  await getButton(page, 'Review').tap();
  await getButton(page, 'Delete the review of 5 Oct 2026').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Undo').tap();
  await expect(getChip(page, 'Now')).toBeChecked();
});
