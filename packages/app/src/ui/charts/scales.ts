import { MIN_TOUCH_SIZE } from "../theme";

export type Interval = [start: number, end: number];

export interface ChartPoint {
  x: number;
  y: number;
}

/** Maps `value` linearly from `domain` to `range`. A domain of one value maps to the middle. */
export function scaleValue(value: number, domain: Interval, range: Interval): number {
  const domainLength = domain[1] - domain[0];
  const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
  return range[0] + fraction * (range[1] - range[0]);
}

export function computeExtent(values: number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Ends halfway to each neighbor in `positions`, so that a tap selects the nearest marker. */
export function computeTouchInterval(position: number, positions: number[]): Interval {
  const midpoints = positions.map((otherPosition) => (position + otherPosition) / 2);
  return [
    Math.max(position - MIN_TOUCH_SIZE / 2, ...midpoints.filter((midpoint) => midpoint < position)),
    Math.min(position + MIN_TOUCH_SIZE / 2, ...midpoints.filter((midpoint) => midpoint > position)),
  ];
}
