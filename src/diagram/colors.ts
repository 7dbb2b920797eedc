/** Expands #RGB, which a file may hold, to the #RRGGBB that shapes need. */
export function normalizeColor(color: string): string {
  return color.length === 4 ? color.replace(/[^#]/g, '$&$&') : color;
}

/** Returns the opaque colour that color gives at opacity on white. */
export function tintColor(color: string, opacity: number): string {
  return normalizeColor(color).replace(/[^#]{2}/g, channel =>
    Math.round(255 + (parseInt(channel, 16) - 255) * opacity)
      .toString(16)
      .toUpperCase()
      .padStart(2, '0'),
  );
}
