import type { ReactElement, ReactNode } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { Notice } from './notice';
import { PageHeading } from './page-heading';

interface FailedLapPanelProps {
  reasons: readonly string[];
  onRemeasure: () => void;
  /** Given when another round can still mend the lap. */
  onOneMoreRound?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** A failed lap, heading included. It never shows an angle. Put it in a `Page` that has no title. */
export function FailedLapPanel({
  reasons,
  onRemeasure,
  onOneMoreRound,
  children,
}: FailedLapPanelProps): ReactElement {
  return (
    <>
      <PageHeading
        eyebrow="Results"
        title="Lap inconsistent — no results"
        intro="The readings did not pass the lap’s checks, so any number from them could be wrong."
      />
      <Notice tone="bad" title="What went wrong">
        {reasons.map((reason) => (
          <AppText key={reason}>{reason}</AppText>
        ))}
      </Notice>
      {onOneMoreRound && (
        <>
          <Button label="One more round" icon="rotate-ccw" onPress={onOneMoreRound} />
          <AppText variant="small" tone="muted">
            Keep the phone in the bracket and walk on round the car. The last two rounds then make the lap.
          </AppText>
        </>
      )}
      <Button
        label="Re-measure"
        icon="refresh-cw"
        kind={onOneMoreRound ? 'outline' : 'primary'}
        onPress={onRemeasure}
      />
      {children}
    </>
  );
}
