import { buildScene } from '../../diagram/buildScene';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsSize,
} from '../../diagram/geometry';
import type { Bounds, Scene } from '../../diagram/scene';
import type { TextMeasurer } from '../../diagram/text/TextMeasurer';
import type { Point } from '../../domain/ecomap';
import type { ExportContent } from '../exportContent';
import { A4_PAPER, type Paper } from './paper';
import { createDivider, createSidebar, type SidebarSection } from './sidebar';

/** What every writer and the preview draw, in map coordinates, on white. */
export interface ExportPage {
  title: string;
  scene: Scene;
  sidebarSections: SidebarSection[];
  /** Maps a point p of a sidebar section to (x, y) + scale * p. */
  sidebarTransform: Point & { scale: number };
  /** Its width and height are whole numbers, unless it has the shape of a paper. */
  bounds: Bounds;
}

export interface PageOptions {
  showLegend: boolean;
  /** Gives the page this paper's aspect ratio. Without it, the page fits its content. */
  paper?: Paper;
}

const MAP_MARGIN = 40;
/** Printed points per sidebar unit: 14-unit text prints at 9.5 pt. A small map prints at this scale too. */
const PRINT_SCALE = 0.68;
/** Printers leave a border blank, and MAP_MARGIN alone shrinks below it on a large map. In sidebar units. */
const PRINTER_MARGIN = 20;

export function composePage(
  content: ExportContent,
  { showLegend, paper }: PageOptions,
  measurer: TextMeasurer,
): ExportPage {
  const scene = buildScene(content.state, measurer, content.comparison);
  const mapSize = getBoundsSize(expandBounds(scene.bounds, MAP_MARGIN));

  // The sidebar grows with the map, so that it stays legible when the page is
  // reduced to one sheet. An image is assumed to end up on A4.
  const sheetWidth = (paper ?? A4_PAPER).width / PRINT_SCALE;
  const sheetHeight = (paper ?? A4_PAPER).height / PRINT_SCALE;
  const sidebar = createSidebar(content, showLegend, sheetHeight, measurer);
  const scale = Math.max(
    1,
    mapSize.width / (sheetWidth - sidebar.width - PRINTER_MARGIN),
    mapSize.height / (sheetHeight - 2 * PRINTER_MARGIN),
  );

  const sidebarWidth = sidebar.width * scale;
  const height = paper
    ? Math.max(sheetHeight, sidebar.height) * scale
    : Math.ceil(Math.max(mapSize.height, sidebar.height * scale));
  const width = paper
    ? (height * paper.width) / paper.height
    : Math.ceil(mapSize.width + sidebarWidth);
  const leftMargin = paper ? PRINTER_MARGIN * scale : 0;

  const mapCenter = getBoundsCenter(scene.bounds);
  const left = mapCenter.x - (width - sidebarWidth + leftMargin) / 2;
  const top = mapCenter.y - height / 2;
  return {
    title: content.title,
    scene,
    sidebarSections: [createDivider(height / scale), ...sidebar.sections],
    sidebarTransform: { x: left + width - sidebarWidth, y: top, scale },
    bounds: { left, top, right: left + width, bottom: top + height },
  };
}
