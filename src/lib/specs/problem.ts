/** Why some text cannot be read as a spec, in words for the user. */
export class SpecProblem extends Error {}

export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: string };

export function attempt<T>(read: () => T): Reading<T> {
  try {
    return { value: read() };
  } catch (error) {
    if (error instanceof SpecProblem) return { problem: error.message };
    throw error;
  }
}
