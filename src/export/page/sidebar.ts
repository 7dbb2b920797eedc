import { colors } from '../../constants/theme';
import { formatPolyline } from '../../diagram/geometry';
import type { Shape } from '../../diagram/scene';
import type { TextMeasurer } from '../../diagram/text/TextMeasurer';
import type { Connection } from '../../domain/ecomap';
import { getPairKey } from '../../domain/endpoints';
import type { ExportContent } from '../exportContent';
import {
  COLUMN_WIDTH,
  createTextBlock,
  stackBlocks,
  translateShapes,
  type Block,
} from './blocks';
import { createChangeList } from './changeList';
import { createLegend } from './legend';

export interface SidebarSection {
  name: 'divider' | 'title-block' | 'legend' | 'changes';
  shapes: Shape[];
}

/** Sections inside (0, 0)-(width, height), margins included. */
export interface Sidebar {
  sections: SidebarSection[];
  width: number;
  height: number;
}

const MARGIN = 40;
const COLUMN_GAP = 24;
const BLOCK_GAP = 26;

function createTitleBlock(
  { title, detailLines }: ExportContent,
  measurer: TextMeasurer,
): Block {
  const titleText = createTextBlock(
    title,
    { fontSize: 22, fontWeight: 600, color: colors.TEXT },
    measurer,
  );
  const details = detailLines.map(line =>
    createTextBlock(
      line,
      { fontSize: 13, fontWeight: 500, color: colors.TEXT_MUTED },
      measurer,
    ),
  );
  return stackBlocks([titleText, ...details], 4);
}

/** A comparison also draws the connections that were removed. */
function listDrawnConnections({
  state,
  comparison,
}: ExportContent): Connection[] {
  const pairKeys = new Set(state.connections.map(getPairKey));
  const removedConnections = comparison?.earlierState.connections.filter(
    connection => !pairKeys.has(getPairKey(connection)),
  );
  return [...state.connections, ...(removedConnections ?? [])];
}

/** The list of changes is cut to pageHeight. The title block and the legend never are, so height can exceed it. */
export function createSidebar(
  content: ExportContent,
  showLegend: boolean,
  pageHeight: number,
  measurer: TextMeasurer,
): Sidebar {
  const sidebar: Sidebar = { sections: [], width: 0, height: 0 };
  let left = COLUMN_GAP;
  let top = MARGIN;
  const addSection = (name: SidebarSection['name'], block: Block): void => {
    const shapes = translateShapes(block.shapes, left, top);
    sidebar.sections.push({ name, shapes });
    sidebar.width = left + COLUMN_WIDTH + MARGIN;
    sidebar.height = Math.max(sidebar.height, top + block.height + MARGIN);
    top += block.height + BLOCK_GAP;
  };

  addSection('title-block', createTitleBlock(content, measurer));
  const { comparison, changesHeading } = content;
  const connections = listDrawnConnections(content);
  if (showLegend && connections.length > 0) {
    addSection('legend', createLegend(connections, measurer));
  }
  if (comparison) {
    const changeList = createChangeList(
      changesHeading,
      comparison.changes,
      pageHeight - 2 * MARGIN,
      measurer,
    );
    if (top + changeList.height + MARGIN > pageHeight) {
      left += COLUMN_WIDTH + COLUMN_GAP;
      top = MARGIN;
    }
    addSection('changes', changeList);
  }
  return sidebar;
}

/** Returns the rule along the left edge of a sidebar on a page of pageHeight. */
export function createDivider(pageHeight: number): SidebarSection {
  const data = formatPolyline([
    { x: 0, y: MARGIN },
    { x: 0, y: pageHeight - MARGIN },
  ]);
  return {
    name: 'divider',
    shapes: [{ kind: 'path', data, stroke: colors.GRID_DOT, strokeWidth: 1 }],
  };
}
