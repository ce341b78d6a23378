import { trackBias } from './bias-steps';
import { pooledNoise, scatterOf, type Scatter } from './gyro-noise';
import { summariseMove, type Move } from './move';
import { findPlateaus, interiorOf, type Plateau } from './plateaus';
import type { SensorModel } from './sensor-model';
import type { Span, TickLog } from './ticks';
import { TUNING } from './tuning';
import { add, scale, type Vec3 } from './vector';

/** One plateau and the way to it. */
export interface Segment {
  /** Null for the first plateau, and for one that follows another in the same rest. */
  move: Move | null;
  plateau: Plateau;
  /** A step in the bias since the plateau before. */
  step: Vec3 | null;
  /** False when the bracket crept during a reading: its attitude counts, but its rate is not the bias. */
  atRest: boolean;
  /** Which of the holds asked for this is, or −1. */
  hold: number;
}

export interface Segments {
  segments: Segment[];
  /** The model that the moves were integrated with. */
  model: SensorModel;
  /** Gyroscope Allan deviation at 1 s, rad/s. */
  noise: number;
}

/** The middle of a plateau that was no rest, so that the moves beside it take in all of its turning. */
function instantOf(plateau: Plateau): Plateau {
  const middle = (plateau.from + plateau.to) >> 1;
  return { ...plateau, from: middle, to: middle, weightS: 0 };
}

/** A run's rests and moves, each summarised once. */
export class Evidence {
  private readonly plateaus: Plateau[] = [];
  private readonly scatters: Scatter[] = [];
  private readonly moves = new WeakMap<SensorModel, Map<string, Move>>();

  constructor(private readonly ticks: TickLog) {}

  addRest(rest: Span): void {
    if (this.ticks.spanS(rest) < TUNING.shortestRestS) return;
    this.scatters.push(scatterOf(this.ticks, interiorOf(this.ticks, rest)));
    this.plateaus.push(...findPlateaus(this.ticks, rest, pooledNoise(this.scatters)));
  }

  /**
   * The run as the fit takes it. `holds` are the readings whose attitudes are wanted, `open` is a rest that
   * has not ended, and `recent` limits the run to that many plateaus before the first of the holds.
   */
  segments(
    holds: readonly Span[],
    open: Span | null,
    model: SensorModel,
    poseDoubt: number,
    recent = Infinity,
  ): Segments {
    const { ticks } = this;
    const ongoing = open && ticks.spanS(open) >= TUNING.shortestRestS ? open : null;
    const noise = pooledNoise([
      ...this.scatters,
      ...(ongoing ? [scatterOf(ticks, interiorOf(ticks, ongoing))] : []),
    ]);
    const all = [...this.plateaus, ...(ongoing ? findPlateaus(ticks, ongoing, noise) : [])];
    const plateaus = all.slice(Math.max(0, all.findIndex(({ to }) => to > holds[0]?.from) - recent));
    const { steps, turning } = trackBias(plateaus, model, noise, poseDoubt);
    const chosen = holds.map((hold) => {
      const score = (plateau: Plateau): number =>
        (Math.min(hold.to, plateau.to) - Math.max(hold.from, plateau.from)) *
        (turning.has(plateau) ? 0.01 : 1);
      return plateaus.reduce((best, plateau) => (score(plateau) > score(best) ? plateau : best));
    });

    const segments: Segment[] = [];
    const first = plateaus.find((plateau) => !turning.has(plateau)) ?? plateaus[0];
    let bias = model.withoutG(first.rate, first.accel);
    plateaus.forEach((whole, i) => {
      const hold = chosen.indexOf(whole);
      const atRest = !turning.has(whole);
      // A scrap cut from a rest's end is the start of the move, unless the bias stepped there.
      const scrap = whole.weightS < TUNING.scrapS && !steps[i] && !steps[i + 1];
      if ((!atRest || scrap) && hold < 0) return;
      const plateau = atRest ? whole : instantOf(whole);
      const previous = segments.at(-1)?.plateau;
      const level = atRest ? model.withoutG(plateau.rate, plateau.accel) : bias;
      const moved = previous && previous.to < plateau.from;
      const move = moved ? this.move(previous, plateau, model, scale(add(bias, level), 0.5)) : null;
      segments.push({ move, plateau, step: steps[i], atRest, hold });
      bias = level;
    });
    return { segments, model, noise };
  }

  private move(start: Span, end: Span, model: SensorModel, bias: Vec3): Move {
    const moves = this.moves.get(model) ?? new Map<string, Move>();
    this.moves.set(model, moves);
    const key = `${start.to}-${end.from}`;
    const move = moves.get(key) ?? summariseMove(this.ticks, start, end, model, bias);
    moves.set(key, move);
    return move;
  }
}
