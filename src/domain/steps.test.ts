import { cancelWhen } from '../../dev/testing/cancelWhen';
import { createYieldPoint, TaskCancelledError } from './longTask';
import { mapInSteps, memoizeSteps, runSteps, runStepsInSlices, type Steps } from './steps';

const VALUES = Array.from({ length: 1_001 }, (_, index) => index);

describe('runSteps', () => {
  it('returns the result of all steps', () => {
    expect(runSteps(mapInSteps(VALUES, String))).toEqual(VALUES.map(String));
  });
});

describe('runStepsInSlices', () => {
  it('returns the result of all steps', async () => {
    const result = await runStepsInSlices(mapInSteps(VALUES, String), createYieldPoint());

    expect(result).toEqual(VALUES.map(String));
  });

  it('skips the remaining steps after a cancellation', async () => {
    const visitedValues: number[] = [];
    const steps = mapInSteps(VALUES, (value) => visitedValues.push(value));
    const yieldPoint = createYieldPoint(cancelWhen(() => true));

    await expect(runStepsInSlices(steps, yieldPoint)).rejects.toThrow(TaskCancelledError);

    expect(visitedValues.length).toBeLessThan(VALUES.length);
  });
});

describe('memoizeSteps', () => {
  function formatInSteps(values: readonly number[]): Steps<string[]> {
    return mapInSteps(values, String);
  }

  it('returns the same result for the same source', () => {
    const formatOnce = memoizeSteps(formatInSteps);

    expect(runSteps(formatOnce(VALUES))).toBe(runSteps(formatOnce(VALUES)));
  });

  it('returns a complete result while another run is unfinished', () => {
    const formatOnce = memoizeSteps(formatInSteps);
    formatOnce(VALUES).next();

    expect(runSteps(formatOnce(VALUES))).toEqual(VALUES.map(String));
  });
});
