/** Rounds to 0.001, which also keeps the exponent notation that PDF forbids out of the result. */
export function formatNumber(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

export function formatNumbers(values: number[]): string {
  return values.map(formatNumber).join(' ');
}
