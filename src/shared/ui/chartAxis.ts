const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Returns the smallest round integer step for which `stepCount` steps reach `maxValue`. */
export function getAxisStep(maxValue: number, stepCount: number): number {
  const minStep = Math.max(1, maxValue / stepCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_FACTORS.map(factor => factor * magnitude);
  return steps.find(step => Number.isInteger(step) && step >= minStep) ?? 10 * magnitude;
}
