import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both limits are inclusive. */
  pickInteger(minimum: number, maximum: number) {
    return uniformInt(this.generator, minimum, maximum);
  }

  pickBoolean() {
    return this.pickInteger(0, 1) === 1;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.pickInteger(0, items.length - 1)];
  }

  /** Most indexes fall on four slots, so that edits, writes and panel edits collide. */
  pickPatternIndex() {
    return this.pickInteger(0, this.pickItem([3, 3, 3, 63]));
  }
}
