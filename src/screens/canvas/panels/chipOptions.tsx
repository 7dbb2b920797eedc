import type { ChipOption } from '../../../components/common/ChipGroup';
import {
  createDirectionSample,
  createStrengthSample,
} from '../../../diagram/connections/samples';
import {
  CATEGORIES,
  CENTER_ID,
  DIRECTIONS,
  FREQUENCIES,
  STRENGTHS,
  type Category,
  type Connection,
  type Direction,
  type Frequency,
  type MapState,
  type Strength,
} from '../../../domain/ecomap';
import {
  getDirectionTargets,
  getEndpointLabel,
} from '../../../domain/endpoints';
import {
  CATEGORY_NAMES,
  DIRECTION_NAMES,
  FREQUENCY_NAMES,
  STRENGTH_NAMES,
} from '../../../domain/vocabulary';
import { CategoryIcon } from './CategoryIcon';
import { SampleView } from './SampleView';

export const STRENGTH_OPTIONS: ChipOption<Strength>[] = STRENGTHS.map(
  value => ({
    value,
    label: STRENGTH_NAMES[value],
    renderGraphic: color => (
      <SampleView shapes={createStrengthSample(value, color)} />
    ),
  }),
);

export const FREQUENCY_OPTIONS: ChipOption<Frequency>[] = FREQUENCIES.map(
  value => ({ value, label: FREQUENCY_NAMES[value] }),
);

export const CATEGORY_OPTIONS: ChipOption<Category>[] = CATEGORIES.map(
  value => ({
    value,
    label: CATEGORY_NAMES[value],
    isLabelHidden: true,
    renderGraphic: color => <CategoryIcon category={value} color={color} />,
  }),
);

/** Between two systems "toward" and "away" have no centre to refer to, so the chips name the systems. */
export function getDirectionOptions(
  state: MapState,
  connection: Connection,
): ChipOption<Direction>[] {
  const { towardId, awayId } = getDirectionTargets(connection);
  const labels =
    towardId === CENTER_ID
      ? DIRECTION_NAMES
      : {
          ...DIRECTION_NAMES,
          toward: `To ${getEndpointLabel(state, towardId)}`,
          away: `To ${getEndpointLabel(state, awayId)}`,
        };
  return DIRECTIONS.map(value => ({
    value,
    label: labels[value],
    renderGraphic: color => (
      <SampleView shapes={createDirectionSample(value, color)} />
    ),
  }));
}
