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
        title="Lap inconsistent — no&nbsp;results"
        intro="Any number from it could be wrong."
      />
      {/* The last reason is the likely cause, with what to do; those before it are the checks that failed. */}
      <Notice tone="bad" title={reasons.at(-1)}>
        {reasons.slice(0, -1).map((reason) => (
          <AppText key={reason} variant="small">
            {reason}
          </AppText>
        ))}
      </Notice>
      {onOneMoreRound && (
        <>
          <Button label="One more round" icon="rotate-ccw" onPress={onOneMoreRound} />
          <AppText variant="small" tone="muted">
            If the steering wheel is still centered, walk on around the car. The last two rounds then make the
            lap.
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
