export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** Returns the nearest-rank quantile of ascending `sortedValues`, or 0 for no values. */
export function getQuantile(sortedValues: ArrayLike<number>, fraction: number): number {
  return sortedValues[Math.round((sortedValues.length - 1) * fraction)] ?? 0;
}

export function computeMedian(values: number[]): number {
  return getQuantile(Float64Array.from(values).sort(), 0.5);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
