import { WHEELS } from '../alignment/wheels';
import type { LapStep, LapView } from '../lap/view';
import { steeredRight, withToeChanged, type Car } from './car';
import { wheelAt } from './car-poses';
import type { LapFault } from './faults';
import { shiftPhone, startPhoneFault } from './phone-faults';
import type { Rig } from './rig';

const LAP_HOLDS = 28;

export const stationOf = (step: LapStep): number => 4 * (step.round - 1) + WHEELS.indexOf(step.wheel);

function isDue({ kind, at }: LapFault, { step, holdsDone }: LapView): boolean {
  const station = stationOf(step);
  switch (kind) {
    case 'phone-shifted-between-rounds':
      return step.round === 2;
    case 'slip':
    case 'slip-every-try':
    case 'never-lifted':
      return step.kind === 'B' && station >= Math.floor(at * 8);
    case 'prong-on-tire':
    case 'skipped-wheel':
    case 'wrong-side':
      return station >= Math.floor(at * 8);
    case 'wheel-moved':
      return station >= 4 + Math.floor(at * 4);
    default:
      return holdsDone >= Math.floor(at * LAP_HOLDS);
  }
}

/** When a lap's fault happens, and what it does to the car and to where the user puts the bracket. */
export class LapMistakes {
  /** The car as it stood, and again after each change. */
  readonly cars: Car[];
  private struckAt: number | null = null;
  private corrected = false;
  private readonly signedSize: number;

  constructor(
    private readonly rig: Rig,
    private readonly fault: LapFault | undefined,
  ) {
    this.cars = [rig.world.car];
    this.signedSize = fault ? fault.size * rig.random.sign() : 0;
    startPhoneFault(rig, fault);
    if (fault?.kind === 'phone-reseated') shiftPhone(rig, fault);
  }

  get car(): Car {
    return this.cars[this.cars.length - 1];
  }

  /** Call once before each placing. Gives the fault if this is the one that it strikes. */
  strike(view: LapView): LapFault | undefined {
    const { fault } = this;
    if (!fault || this.struckAt !== null || !isDue(fault, view)) return undefined;
    this.struckAt = stationOf(view.step);
    if (fault.kind === 'steering-moved') this.cars.push(steeredRight(this.car, this.signedSize));
    if (fault.kind === 'wheel-moved') {
      this.cars.push(withToeChanged(this.car, wheelAt(this.struckAt), this.signedSize));
    }
    return fault.kind === 'phone-shifted-between-rounds' ? { ...fault, kind: 'phone-shifted' } : fault;
  }

  /** The user has been nudged, and now goes to the wheel that is asked for. */
  noticeNudge(): void {
    this.corrected = this.struckAt !== null;
  }

  /** Where the user goes when asked for this station. */
  stationFor(asked: number): number {
    const kind = this.fault?.kind;
    if (kind === 'mirrored') return -1 - asked;
    if (asked !== this.struckAt || this.corrected) return asked;
    if (kind === 'wrong-side') return asked + (asked % 2 === 1 ? 1 : -1);
    return kind === 'skipped-wheel' ? asked + 1 : asked;
  }

  /** How far off the rim's plane this placing is. */
  slipDeg(step: LapStep, struckNow: boolean): number {
    if (stationOf(step) !== this.struckAt) return 0;
    const kind = this.fault?.kind;
    const slipped = (kind === 'slip' && struckNow) || (kind === 'slip-every-try' && step.kind === 'B');
    return slipped || kind === 'prong-on-tire' ? this.signedSize : 0;
  }
}
