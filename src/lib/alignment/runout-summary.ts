import { shownDeg } from './angle';
import { formatSize, type ToeDisplay } from './format';
import { USUAL_RUNOUT_DEG, type RimCheck, type Runout } from './rim-check';
import { wheelTitle, WHEELS_AS_READ } from './values';

export function rimCheckText(rimCheck: RimCheck): string {
  switch (rimCheck.state) {
    case 'none':
      return `Rim runout (wobble) has not been removed. A slightly bent rim can add about ${formatSize(USUAL_RUNOUT_DEG)} to a wheel, and the ± does not include it.`;
    case 'removed':
      return 'Rim runout has been removed: each value is the mean of two laps, with the car rolled half a wheel turn in between.';
    case 'refused':
      return `Rim runout has not been removed, and the values are the first lap’s. ${rimCheck.reason}`;
  }
}

export const FRONT_PAIR_NOTE =
  'The front rims’ toe runout is known only for the pair, because a small shift of the steering looks the same.';

interface RunoutRow {
  label: string;
  toe: string;
  camber: string;
  /** Its toe runout is more than wheel makers allow. */
  bent: boolean;
}

export const runoutRows = ({ toeDeg, camberDeg }: Runout, display: ToeDisplay): RunoutRow[] =>
  WHEELS_AS_READ.map((wheel) => {
    const isRear = wheel === 'RL' || wheel === 'RR';
    const deg = isRear ? toeDeg[wheel] : toeDeg.frontPair;
    return {
      label: wheelTitle(wheel),
      toe: formatSize(deg, display) + (isRear ? '' : ' (pair)'),
      camber: formatSize(camberDeg[wheel]),
      bent: shownDeg(deg)
        .abs()
        .gt(USUAL_RUNOUT_DEG * (isRear ? 1 : 2)),
    };
  });
