/** @jest-environment node */
import { createFamilyMap } from '../../../dev/samples/sampleMaps';
import { compareStates } from '../../domain/comparison';
import {
  deleteConnection,
  updateConnection,
} from '../../domain/edits/connectionEdits';
import { updateNode } from '../../domain/edits/nodeEdits';
import { startReview } from '../../domain/edits/reviewEdits';
import { prepareSummary } from '../prepareExport';

const MAP = { ...createFamilyMap(), assessmentDate: '2026-10-02' };

/** Returns the lines under heading, or undefined if the summary has no such section. */
function readSection(source, heading) {
  return prepareSummary(source, false)
    .text.split('\n\n')
    .map(section => section.split('\n'))
    .find(([firstLine]) => firstLine === heading)
    ?.slice(1);
}

test('the case details come first', () => {
  const map = { ...MAP, caseReference: 'CF-142', author: 'Dana Lee' };
  expect(readSection({ map }, 'Alvarez family')).toEqual([
    'Ecomap · 2 October 2026',
    'Case reference: CF-142',
    'Author: Dana Lee',
    'Centre: Alvarez family (family)',
  ]);
});

test('the household is listed', () => {
  expect(readSection({ map: MAP }, 'Household')).toEqual([
    '- Rosa, 41',
    '- Mateo, 14',
    '- Lucía, 8',
  ]);
});

test('systems are grouped by strength, with direction, frequency and line label', () => {
  expect(readSection({ map: MAP }, 'Stressful connections')).toEqual([
    '- Night shift at warehouse (Work/School): energy flows toward Night shift at warehouse; daily contact',
    '- Housing office (Government/Legal): no energy flow; rare contact; line label “rent arrears”',
  ]);
});

test('the notes of a system are indented under it', () => {
  const map = updateNode(MAP, 'father', {
    notes: 'Court in May.\nLives abroad.',
  });
  expect(readSection({ map }, 'Conflicted connections').slice(1)).toEqual([
    '  Notes: Court in May.',
    '  Lives abroad.',
  ]);
});

test('connections between systems have their own section', () => {
  expect(readSection({ map: MAP }, 'Connections between systems')).toContain(
    '- Carmen and St Anne’s parish: strong; energy flows both ways; weekly contact',
  );
});

test('a system with no connection is listed with its notes', () => {
  const map = deleteConnection(MAP, 'center-clinic');
  expect(readSection({ map }, 'Systems with no connection')).toEqual([
    '- Asthma clinic (Healthcare)',
    '  Notes: Lucía’s review is due in March. Two buses each way.',
  ]);
});

test('a system connected only to another system is listed', () => {
  const map = deleteConnection(MAP, 'center-carmen');
  expect(
    readSection({ map }, 'Systems connected only to other systems'),
  ).toEqual(['- Carmen (Friends)']);
});

test('text notes are listed', () => {
  expect(readSection({ map: MAP }, 'Notes on the ecomap')).toEqual([
    '- Rosa wants day shifts before September.',
  ]);
});

test('a map with only its centre has no empty section', () => {
  const map = {
    ...MAP,
    centerMembers: [],
    nodes: [],
    connections: [],
    annotations: [],
  };
  expect(prepareSummary({ map }, false).text).not.toContain('\n\n');
});

describe('after two reviews', () => {
  const secondState = updateConnection(
    startReview(MAP, 'first', '2026-12-01'),
    'center-housing',
    { strength: 'tenuous' },
  );
  const map = updateConnection(
    startReview(secondState, 'second', '2027-01-11'),
    'center-housing',
    { strength: 'strong' },
  );

  test('the changes since the last one are listed', () => {
    expect(readSection({ map }, 'Changes since 1 December 2026')).toEqual([
      '- Housing office: tenuous → strong',
    ]);
  });

  test('the comparison on screen takes precedence', () => {
    const source = {
      map,
      comparison: compareStates(MAP, map),
      comparisonDate: '2026-10-02',
    };
    expect(readSection(source, 'Changes since 2 October 2026')).toEqual([
      '- Housing office: stressful → strong',
    ]);
  });
});
