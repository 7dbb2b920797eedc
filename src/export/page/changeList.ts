import { colors } from '../../constants/theme';
import { createChangeSample } from '../../diagram/comparisonMarks';
import type { TextMeasurer } from '../../diagram/text/TextMeasurer';
import type { Change, ChangeKind } from '../../domain/comparison';
import { formatCount } from '../../domain/text';
import { NO_CHANGES_TEXT } from '../exportContent';
import {
  createSampleRow,
  createSection,
  createTextBlock,
  stackBlocks,
  type Block,
  type BlockTextStyle,
} from './blocks';

const CHANGE_KEY: [ChangeKind, string][] = [
  ['added', 'Added'],
  ['changed', 'Changed'],
  ['removed', 'Removed'],
];
const ITEM_GAP = 8;
const ITEM_STYLE: BlockTextStyle = {
  fontSize: 13,
  fontWeight: 500,
  color: colors.TEXT_SECONDARY,
};

function createOverflowNotice(count: number, measurer: TextMeasurer): Block {
  return createTextBlock(
    `The written summary lists ${formatCount(count, 'more change')}.`,
    { ...ITEM_STYLE, color: colors.TEXT_MUTED },
    measurer,
  );
}

/** Returns the key to the marks, then as many changes as fit in maxHeight and a count of the rest. */
export function createChangeList(
  heading: string,
  changes: Change[],
  maxHeight: number,
  measurer: TextMeasurer,
): Block {
  if (changes.length === 0) {
    const notice = createTextBlock(NO_CHANGES_TEXT, ITEM_STYLE, measurer);
    return createSection(heading, [notice], measurer);
  }
  const keyRows = CHANGE_KEY.filter(([kind]) =>
    changes.some(change => change.kind === kind),
  ).map(([kind, label]) =>
    createSampleRow(createChangeSample(kind), label, measurer),
  );
  const noticeHeight =
    ITEM_GAP + createOverflowNotice(changes.length, measurer).height;
  const blocks = [createSection(heading, keyRows, measurer)];
  let height = blocks[0].height;
  for (const [index, { description }] of changes.entries()) {
    const item = createTextBlock(description, ITEM_STYLE, measurer);
    const reservedHeight = index === changes.length - 1 ? 0 : noticeHeight;
    height += ITEM_GAP + item.height;
    if (height + reservedHeight > maxHeight) {
      blocks.push(createOverflowNotice(changes.length - index, measurer));
      break;
    }
    blocks.push(item);
  }
  return stackBlocks(blocks, ITEM_GAP);
}
