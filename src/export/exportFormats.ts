export const FILE_FORMATS = ['pdf', 'png', 'svg'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];
export type ExportFormat = FileFormat | 'summary';

export const MIME_TYPES: Record<FileFormat, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
};

/** fraction is from 0 to 1. The writer waits for the promise, so that the listener can let a frame render. */
export type ProgressListener = (fraction: number) => Promise<void>;
