import type { ToeDisplay } from '@/lib/alignment/format';
import type { AlignmentResults } from '@/lib/alignment/results';

/** What each part of the Results screen is given. */
export interface ShownResults {
  results: AlignmentResults;
  toeDisplay: ToeDisplay;
}
