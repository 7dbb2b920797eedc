import type { TextMeasurer } from '../diagram/text/TextMeasurer';
import { createFileName } from '../domain/fileName';
import { anonymizeContent } from './anonymizeContent';
import {
  addLastReviewComparison,
  createExportContent,
  type ExportContent,
  type ExportSource,
} from './exportContent';
import type { FileFormat } from './exportFormats';
import { composePage, type ExportPage } from './page/composePage';
import type { Paper } from './page/paper';
import { writeSummary } from './writeSummary';

export interface FileOptions {
  format: FileFormat;
  showLegend: boolean;
  hideNames: boolean;
  /** Only a PDF uses it. */
  paper: Paper;
}

export interface PreparedFile {
  format: FileFormat;
  fileName: string;
  page: ExportPage;
  paper: Paper;
}

export interface PreparedSummary {
  format: 'summary';
  text: string;
}

/** The preview shows this value and the writers serialise it, so the two cannot differ. */
export type PreparedExport = PreparedFile | PreparedSummary;

function getContent(source: ExportSource, hideNames: boolean): ExportContent {
  const content = createExportContent(source);
  return hideNames ? anonymizeContent(content) : content;
}

export function prepareFile(
  source: ExportSource,
  { format, showLegend, hideNames, paper }: FileOptions,
  measurer: TextMeasurer,
): PreparedFile {
  const content = getContent(source, hideNames);
  const pageOptions = {
    showLegend,
    paper: format === 'pdf' ? paper : undefined,
  };
  return {
    format,
    fileName: createFileName(content.title, format),
    page: composePage(content, pageOptions, measurer),
    paper,
  };
}

export function prepareSummary(
  source: ExportSource,
  hideNames: boolean,
): PreparedSummary {
  const content = getContent(addLastReviewComparison(source), hideNames);
  return { format: 'summary', text: writeSummary(content) };
}
