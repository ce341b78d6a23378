const CAPACITY = 2048;
const WIDTH = 4;

/** One sensor's recent readings in order of their timestamps, whatever order they came in. Allocates nothing. */
export class TimeQueue {
  private readonly cells = new Float64Array(CAPACITY * WIDTH);
  private first = 0;
  length = 0;
  /** The timestamp that arrived last, which a single wild one cannot hold on to. */
  latestS = -Infinity;

  /** Field 0 is the timestamp; 1 to 3 are x, y and z. */
  at(index: number, field: number): number {
    return this.cells[this.offset(index) + field];
  }

  insert(t: number, x: number, y: number, z: number): void {
    if (!Number.isFinite(t)) return;
    if (this.length === CAPACITY) this.dropFirst();
    let index = this.length;
    for (; index > 0 && this.at(index - 1, 0) > t; index -= 1) {
      const from = this.offset(index - 1);
      this.cells.copyWithin(this.offset(index), from, from + WIDTH);
    }
    const to = this.offset(index);
    this.cells[to] = t;
    this.cells[to + 1] = x;
    this.cells[to + 2] = y;
    this.cells[to + 3] = z;
    this.length += 1;
    this.latestS = t;
  }

  dropFirst(): void {
    this.first = (this.first + 1) % CAPACITY;
    this.length -= 1;
  }

  private offset(index: number): number {
    return ((this.first + index) % CAPACITY) * WIDTH;
  }
}
