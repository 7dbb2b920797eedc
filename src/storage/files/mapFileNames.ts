import {
  createFileName,
  ECOMAP_EXTENSION,
  getBaseName,
  getFileNameKey,
} from '../../domain/fileName';

export const CONFLICT_SUFFIX = ' (conflict)';

// Kithmap's own marker, then those of Dropbox, Nextcloud and Syncthing.
const CONFLICT_MARKER =
  / ?(\(conflict( \d+)?\)( \d+)?|\([^()]*conflicted copy[^()]*\)|\.sync-conflict-.*)$/i;

export function createMapFileName(
  title: string,
  existingNames: string[] = [],
  isConflictCopy: boolean = false,
): string {
  const suffix = isConflictCopy ? CONFLICT_SUFFIX : '';
  return createFileName(title, ECOMAP_EXTENSION, existingNames, suffix);
}

/** Removes one occurrence of fileName, which a listing can return in decomposed form. */
export function omitFileName(names: string[], fileName: string): string[] {
  const index = names.map(getFileNameKey).indexOf(getFileNameKey(fileName));
  return names.filter((_name, nameIndex) => nameIndex !== index);
}

export function removeConflictMarker(fileName: string): string {
  return createMapFileName(getBaseName(fileName).replace(CONFLICT_MARKER, ''));
}

/** Returns fileName, made safe and unique for another directory, with its conflict marker. */
export function adaptFileName(
  fileName: string,
  existingNames: string[],
  isConflictCopy: boolean = false,
): string {
  const baseName = getBaseName(fileName);
  return createMapFileName(
    baseName.replace(CONFLICT_MARKER, ''),
    existingNames,
    isConflictCopy || CONFLICT_MARKER.test(baseName),
  );
}

/** A marker that is part of the map's own title does not count. */
export function hasConflictMarker(fileName: string, title: string): boolean {
  const baseName = getBaseName(fileName).normalize('NFC');
  return (
    CONFLICT_MARKER.test(baseName) &&
    CONFLICT_MARKER.test(
      baseName.replace(getBaseName(createMapFileName(title)), ''),
    )
  );
}
