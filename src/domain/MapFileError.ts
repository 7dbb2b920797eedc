/** A file that is not a usable ecomap. The message gives the cause in the user's words. */
export class MapFileError extends Error {}

export const MAP_FILE_ERROR_TITLE = "This file can't be opened";
