import {
  createDirectionSample,
  createFrequencySample,
  createStrengthSample,
} from '../../diagram/connections/samples';
import type { TextMeasurer } from '../../diagram/text/TextMeasurer';
import {
  CENTER_ID,
  DIRECTIONS,
  FREQUENCIES,
  STRENGTHS,
  type Connection,
  type Direction,
} from '../../domain/ecomap';
import { hasEndpoint } from '../../domain/endpoints';
import {
  DIRECTION_NAMES,
  FREQUENCY_NAMES,
  STRENGTH_NAMES,
} from '../../domain/vocabulary';
import {
  createSampleRow,
  createSection,
  SECTION_GAP,
  stackBlocks,
  type Block,
} from './blocks';

/** A one-way arrow between two systems says nothing about the centre, so its label must not either. */
function getDirectionLabel(
  direction: Direction,
  connections: Connection[],
): string {
  const isUsedAtCenter = connections.some(
    connection =>
      connection.direction === direction && hasEndpoint(connection, CENTER_ID),
  );
  const target = isUsedAtCenter ? 'the centre' : 'a system';
  const labels = {
    ...DIRECTION_NAMES,
    toward: `Toward ${target}`,
    away: `Away from ${target}`,
  };
  return labels[direction];
}

/** Lists the styles that connections use. The block is empty if there are none. */
export function createLegend(
  connections: Connection[],
  measurer: TextMeasurer,
): Block {
  const strengthRows = STRENGTHS.filter(value =>
    connections.some(({ strength }) => strength === value),
  ).map(value =>
    createSampleRow(
      createStrengthSample(value),
      STRENGTH_NAMES[value],
      measurer,
    ),
  );
  const directionRows = DIRECTIONS.filter(value =>
    connections.some(({ direction }) => direction === value),
  ).map(value =>
    createSampleRow(
      createDirectionSample(value),
      getDirectionLabel(value, connections),
      measurer,
    ),
  );
  const frequencyRows = FREQUENCIES.filter(value =>
    connections.some(({ frequency }) => frequency === value),
  ).map(value =>
    createSampleRow(
      createFrequencySample(value, measurer),
      FREQUENCY_NAMES[value],
      measurer,
    ),
  );
  return stackBlocks(
    [
      createSection('Strength', strengthRows, measurer),
      createSection('Energy flow', directionRows, measurer),
      createSection('Contact', frequencyRows, measurer),
    ],
    SECTION_GAP,
  );
}
