/** The interquartile range of a normal distribution, in standard deviations. */
const NORMAL_INTERQUARTILE_RANGE = 1.349;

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
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Uses the quartiles, which outliers such as octave errors do not move. */
export function estimateStandardDeviation(sortedValues: ArrayLike<number>): number {
  return (
    (getQuantile(sortedValues, 0.75) - getQuantile(sortedValues, 0.25)) / NORMAL_INTERQUARTILE_RANGE
  );
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
