import type { ReactElement } from 'react';

import { SegmentedChoice } from '@/components/segmented-choice';
import { PRONG_MARKS, type ProngMark } from '@/lib/bracket/dimensions';
import { formatMark } from '@/lib/bracket/words';

const OPTIONS = PRONG_MARKS.map((mark) => ({ value: mark, label: formatMark(mark) }));

export function MarkChoice(props: { value: ProngMark; onChange: (mark: ProngMark) => void }): ReactElement {
  return <SegmentedChoice label="Rim size that the bracket is set for" options={OPTIONS} {...props} />;
}
