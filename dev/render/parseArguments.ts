import { parseArgs } from 'node:util';
import { FILE_FORMATS, type FileFormat } from '../../src/export/exportFormats';

export interface RenderArguments {
  inputPaths: string[];
  format: FileFormat;
  outputDirectory: string;
  autoLayout: boolean;
  showLegend: boolean;
  hideNames: boolean;
}

export const USAGE =
  'Usage: npm run -s render -- FILE.ecomap... --format svg|png|pdf ' +
  '--output-directory DIR [--auto-layout] [--no-legend] [--hide-names]';

/** Throws if an argument is missing, unknown or invalid. */
export function parseArguments(args: string[]): RenderArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      'output-directory': { type: 'string' },
      'auto-layout': { type: 'boolean', default: false },
      'no-legend': { type: 'boolean', default: false },
      'hide-names': { type: 'boolean', default: false },
    },
  });
  const format = FILE_FORMATS.find(name => name === values.format);
  if (!format) {
    throw new Error(
      `--format must be svg, png or pdf, not "${values.format ?? ''}"`,
    );
  }
  if (!values['output-directory']) {
    throw new Error('--output-directory is required');
  }
  if (positionals.length === 0) {
    throw new Error('At least one FILE.ecomap is required');
  }
  return {
    inputPaths: positionals,
    format,
    outputDirectory: values['output-directory'],
    autoLayout: values['auto-layout'],
    showLegend: !values['no-legend'],
    hideNames: values['hide-names'],
  };
}
