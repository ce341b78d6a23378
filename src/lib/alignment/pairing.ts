interface Labeled {
  id: string;
  label: 'before' | 'after' | null;
}

/** The nearest earlier lap labeled "before". `laps` are one vehicle's complete laps, newest first. */
export const labeledBefore = <Lap extends Labeled>(laps: Lap[], afterId: string): Lap | undefined =>
  laps.slice(laps.findIndex(({ id }) => id === afterId) + 1).find(({ label }) => label === 'before');

/** The two laps to compare first: by their labels where they have them, else neighbors. Needs two laps. */
export function suggestedPair<Lap extends Labeled>(
  laps: Lap[],
  openedId?: string,
): { before: Lap; after: Lap } {
  const index = Math.max(
    0,
    laps.findIndex(({ id, label }) => (openedId ? id === openedId : label === 'after')),
  );
  const lap = laps[index];
  if (index > 0 && (lap.label === 'before' || index === laps.length - 1)) {
    return {
      before: lap,
      after: laps.slice(0, index).findLast(({ label }) => label === 'after') ?? laps[index - 1],
    };
  }
  return { before: labeledBefore(laps, lap.id) ?? laps[index + 1], after: lap };
}
