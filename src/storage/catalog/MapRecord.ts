import moment from 'moment';
import type { Ecomap, Viewport } from '../../domain/ecomap';
import {
  isSameFile,
  type FileVersion,
  type StoredFile,
} from '../files/MapFiles';

export interface MapSummary {
  mapId: string;
  title: string;
  searchText: string;
  /** In UTC, so that it sorts as text. */
  updatedAt: string;
  reviewCount: number;
  /** The hash of the archive that this summarises. */
  hash: string;
}

/** What the library knows about one file. */
export interface MapRecord {
  /** Stays with the file when the app renames or moves it. */
  key: string;
  file: StoredFile;
  /** The date shown until there is a summary. */
  listedAt: string;
  /** The file.revision that summary or errorMessage describes. */
  indexedRevision?: string;
  summary?: MapSummary;
  errorMessage?: string;
  /** Kept here, so that panning never rewrites or syncs the file. */
  viewport?: Viewport;
  /** The cloud version that this file supersedes, if it was kept on the device. */
  cloudOrigin?: FileVersion;
}

export function summarizeMap(map: Ecomap, hash: string): MapSummary {
  return {
    mapId: map.id,
    title: map.title,
    searchText: [
      map.centerLabel,
      ...map.centerMembers,
      ...map.nodes.map(({ label }) => label),
      map.caseReference ?? '',
    ].join('\n'),
    updatedAt: moment(map.updatedAt).toISOString(),
    reviewCount: map.reviews?.length ?? 0,
    hash,
  };
}

/** Omits each cloud file that a file on the device supersedes, unless it is known to have changed. */
export function omitSupersededRecords(records: MapRecord[]): MapRecord[] {
  const origins = records.flatMap(({ cloudOrigin }) => cloudOrigin ?? []);
  return records.filter(
    ({ file, summary, errorMessage }) =>
      !origins.some(
        origin =>
          isSameFile(origin.file, file) &&
          (summary ? summary.hash === origin.hash : !errorMessage),
      ),
  );
}

export function getUpdatedAt(record: MapRecord): string {
  return record.summary?.updatedAt ?? record.listedAt;
}

/** Orders records from the most recently updated. */
export function compareRecords(first: MapRecord, second: MapRecord): number {
  const firstDate = getUpdatedAt(first);
  const secondDate = getUpdatedAt(second);
  if (firstDate !== secondDate) {
    return firstDate > secondDate ? -1 : 1;
  }
  return first.file.name < second.file.name ? -1 : 1;
}
