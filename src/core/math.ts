export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export interface NumericRange {
  min: number;
  max: number;
  step: number;
}

/** Returns the multiple of `range.step` in `range` that is nearest to `value`, free of floating-point noise. */
export function snapToRange(value: number, { min, max, step }: NumericRange): number {
  return Number(clamp(Math.round(value / step) * step, min, max).toFixed(6));
}
