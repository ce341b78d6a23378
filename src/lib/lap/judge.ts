import type { Wheel } from '../alignment/wheels';
import { priorFrom } from '../calibration/priors';
import type { SensorCalibration } from '../calibration/record';
import { Mixture } from '../estimator/mixture';
import type { NoiseModel } from '../estimator/noise-model';
import { Smoother, type SensorFit } from '../estimator/smoother';
import type { FrontEnd } from '../front-end/front-end';
import { column, Z, type Mat3 } from '../inertial/rotation';
import { DEG_PER_RAD, wrapRad } from '../inertial/vector';
import { LIMITS } from '../limits';
import { LAP_GATES, MISHAPS, SEATS } from '../tuning';
import { anglesOf } from './angles';
import { CarState, roughCar } from './car-graph';
import { calibrationFinding, isOutlier, mishapCause, sensorCause } from './causes';
import { measureDrift } from './drift';
import { isMendable, type Finding } from './findings';
import { resultFindings, roundFindings, type Comparison } from './gates';
import type { LapMeasurement } from './measurement';
import type { LapHold, TakenLap } from './order';
import { overSeats, seatsOf, type Seat } from './seat';
import { TiedFit, type WeighedMishap } from './tied-fit';
import { UntiedFit, type LearntSurfaces } from './untied-fit';

/** `doubtful`: the rounds already disagree by more than noise. Findings have the cause first. */
export type Verdict =
  | { state: 'go-on'; doubtful: boolean }
  | { state: 'another-round' }
  | { state: 'failed'; findings: Finding[] }
  | { state: 'complete'; measurement: LapMeasurement };

const failed = (...findings: Finding[]): Verdict => ({ state: 'failed', findings });

/** The lap so far, fitted. */
interface Fits {
  sensors: SensorFit;
  car: CarState;
  tied: TiedFit;
  /** The last round against each earlier one, and those against each other: the one that agrees best comes first. */
  comparisons: (Comparison & { findings: Finding[] })[];
  /** The mishap in the rounds that explains the most. */
  mishap: WeighedMishap;
}

/** Every verdict that a lap's holds can get: on a repeat, at the end of a visit, and at the end of a round. */
export class LapJudge {
  readonly smoother: Smoother;
  /** The wedge fixes the bubble's zero to a few tenths of a degree; the lap's moves improve on it. */
  phoneFromBracket: Mat3;
  /** As in the calibration, with what this lap has shown. */
  seatMovedDeg: number | undefined;
  private readonly seats: Seat[];
  private surfaces: LearntSurfaces | undefined;

  constructor(frontEnd: FrontEnd, calibration: SensorCalibration, noise: NoiseModel | null) {
    this.seats = seatsOf(calibration);
    this.seatMovedDeg = calibration.seatMovedDeg;
    const prior = priorFrom(calibration, this.seats.at(-1)!.rad);
    this.phoneFromBracket = prior.phoneFromBracket;
    this.smoother = new Smoother(frontEnd, prior, noise);
  }

  /** |A − B| in heading, and anything in the sensors that would explain it. */
  repeat(a: LapHold, b: LapHold): { diffDeg: number; cause: Finding | null } {
    const { posterior, poses, legs, posed, state } = this.smoother.fit([a, b], {
      recentRests: LAP_GATES.recentRests,
    });
    const turnRad = new Mixture(
      overSeats({ posterior, chance: 1 }, this.seats, state.reseat, poses),
    ).expected((account) => {
      const [first, second] = poses.map((pose) => column(account.posterior.get(pose), Z));
      return wrapRad(Math.atan2(second[1], second[0]) - Math.atan2(first[1], first[0]));
    });
    return {
      diffDeg: Math.abs(turnRad) * DEG_PER_RAD,
      cause: sensorCause(legs.slice(legs.indexOf(posed[0]) + 1), this.smoother.levels()),
    };
  }

  /** `lap` ends with a whole visit. */
  visit(lap: TakenLap, repeatDiffDeg: Record<Wheel, number>): Verdict {
    const { wheel, round } = lap.holds[lap.holds.length - 1];
    // Learning the noise levels is slow, so it is spread over the two visits before each round's verdict.
    const sensors = this.fitSensors(lap, wheel === 'RL');
    if (!sensors.sensorsAgree) return failed({ kind: 'sensors-disagree' });
    this.phoneFromBracket = sensors.posterior.get(sensors.state.mount);
    if (round === 1 && wheel !== 'FR') return { state: 'go-on', doubtful: false };

    const fits = this.fitCar(lap, sensors, wheel === 'RR');
    const isWhole = wheel === 'FR' && round > 1;
    const { mishap, comparisons } = fits;
    // One wheel that leans differently may be another wheel read in its place; the next visit will tell.
    const oddLeans = comparisons[0]?.findings.filter(({ kind }) => kind === 'camber-revisit') ?? [];
    const slipOdds = isWhole ? MISHAPS.odds.sure : oddLeans.length === 1 ? Infinity : MISHAPS.odds.stopping;
    if (mishap.what === 'slip' && mishap.firmOdds > slipOdds) {
      const slipRad = Math.hypot(...fits.tied.given(mishap, [mishap.size]).get(mishap.size));
      this.seatMovedDeg = Math.hypot(this.seatMovedDeg ?? 0, slipRad * DEG_PER_RAD);
      return failed(...(oddLeans.length === 1 ? oddLeans : []), { kind: 'slip', wheel: mishap.wheel });
    }
    const stale = calibrationFinding(fits.tied, sensors);
    if (stale && (isWhole || round === 1)) return failed(stale);
    if (isWhole) return this.wholeRounds(lap, fits, repeatDiffDeg);
    const broken = comparisons[0]?.findings.length > 0;
    return {
      state: 'go-on',
      doubtful: broken && (oddLeans.length > 0 || mishap.firmOdds > MISHAPS.odds.sure),
    };
  }

  private wholeRounds(lap: TakenLap, fits: Fits, repeatDiffDeg: Record<Wheel, number>): Verdict {
    const { tied, car, mishap, comparisons } = fits;
    const rounds = lap.holds[lap.holds.length - 1].round;
    const [{ readings, drift, findings: broken }] = comparisons;
    const mixture = tied.mixture();
    if (
      this.seatMovedDeg !== undefined ||
      mixture.expected(({ seat }) => Number(seat === SEATS.untouched)) < SEATS.leastUntouched
    ) {
      const { reseat } = fits.sensors.state;
      this.seatMovedDeg =
        mixture.expected(({ posterior }) => Math.hypot(...posterior.get(reseat))) * DEG_PER_RAD;
    }

    // Two rounds that agree do not make the lap if the car has moved since, or before.
    if (rounds > 2 && mishap.firmOdds > MISHAPS.odds.sure && !isOutlier(mishap, rounds)) {
      return failed(mishapCause(mishap)!, ...comparisons[comparisons.length - 1].findings);
    }
    const angles = anglesOf(mixture, tied.posterior, car, repeatDiffDeg);
    const findings = broken.length > 0 ? this.explained(fits) : resultFindings(angles);
    if (findings.length > 0) {
      return rounds < LIMITS.mostRounds && this.isNoise(fits, findings)
        ? { state: 'another-round' }
        : failed(...findings);
    }
    const { withoutSills, seatCheck } = lap;
    return {
      state: 'complete',
      measurement: { ...angles, ...drift, withoutSills, seatChecked: seatCheck.length > 0, readings },
    };
  }

  /** The gates that the best two rounds broke, after the likeliest cause. */
  private explained({ comparisons: [{ findings }], mishap, sensors }: Fits): Finding[] {
    if (findings[0].kind !== 'spread' && findings[0].kind !== 'closure' && mishap.what !== 'steering')
      return findings;
    const named = mishap.odds > MISHAPS.odds.named && mishap.what !== 'slip' ? mishapCause(mishap) : null;
    return [named ?? this.sensorCauseIn(sensors) ?? { kind: 'noise' }, ...findings];
  }

  /** Whether noise could have done it, however likely another cause may be. */
  private isNoise({ comparisons: [best], mishap, sensors }: Fits, findings: Finding[]): boolean {
    if (best.findings.length === 0) return findings.every(isMendable);
    const isSmall =
      best.drift.closureResidualDeg <= LAP_GATES.noisiestClosureDeg || this.sensorCauseIn(sensors) !== null;
    return (
      best.findings.every(isMendable) &&
      isSmall &&
      (mishap.odds <= MISHAPS.odds.sure || mishap.what === 'sill')
    );
  }

  private sensorCauseIn({ legs, posed }: SensorFit): Finding | null {
    return sensorCause(legs.slice(legs.indexOf(posed[0]) + 1), this.smoother.levels());
  }

  private fitSensors({ seatCheck, holds }: TakenLap, learnsNoise: boolean): SensorFit {
    const fit = (): SensorFit =>
      this.smoother.fit([...seatCheck, ...holds], { recentRests: LAP_GATES.recentRests });
    const usual = learnsNoise ? null : fit();
    if (usual?.sensorsAgree) return usual;
    this.smoother.learnNoise();
    return fit();
  }

  private fitCar(taken: TakenLap, sensors: SensorFit, learns: boolean): Fits {
    const seatHolds = taken.seatCheck.length;
    const lap = {
      ...taken,
      seatPoses: sensors.poses.slice(0, seatHolds),
      poses: sensors.poses.slice(seatHolds),
    };
    const car = new CarState(
      roughCar(
        lap.holds,
        lap.poses.map((pose) => sensors.posterior.get(pose)),
      ),
    );
    const untied = new UntiedFit(lap, car, sensors, { earlier: this.surfaces, learns });
    this.surfaces = untied.surfaces;
    const tied = new TiedFit(lap, car, sensors, this.seats, untied.surfaces.expected);
    const rounds = Array.from({ length: lap.holds[lap.holds.length - 1].round }, (_, k) => k + 1);
    const comparisons = rounds
      .flatMap((second) => rounds.slice(0, second - 1).map((first) => [first, second] as const))
      .map((pair) => {
        const readings = untied.readings(pair);
        const comparison = { pair, readings, drift: measureDrift(readings, pair) };
        return { ...comparison, findings: roundFindings(comparison) };
      })
      .sort((a, b) => a.findings.length - b.findings.length || a.drift.spreadDeg - b.drift.spreadDeg);
    return { sensors, car, tied, comparisons, mishap: tied.mishaps.find(({ what }) => what !== 'spot')! };
  }
}
