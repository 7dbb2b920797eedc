/** Landscape, in PostScript points. */
export interface Paper {
  name: 'A4' | 'Letter';
  width: number;
  height: number;
}

export const A4_PAPER: Paper = { name: 'A4', width: 841.89, height: 595.28 };
export const LETTER_PAPER: Paper = { name: 'Letter', width: 792, height: 612 };

/** From CLDR's paperSize data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(
  ' ',
);

export function getRegionPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '')
    ? LETTER_PAPER
    : A4_PAPER;
}
