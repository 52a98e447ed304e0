import fc from 'fast-check';

/** The next chunk to remove. */
interface Chunk {
  length: number;
  endIndex: number;
}

function* generateShorterArrays<Item>(items: Item[], firstChunk: Chunk) {
  let { endIndex } = firstChunk;
  for (let { length } = firstChunk; length > 0; length = Math.floor(length / 2)) {
    for (; endIndex > 0; endIndex -= length) {
      const startIndex = Math.max(0, endIndex - length);
      const remainingItems = [...items.slice(0, startIndex), ...items.slice(endIndex)];
      yield new fc.Value(remainingItems, { length, endIndex: startIndex } satisfies Chunk);
    }
    endIndex = items.length;
  }
}

/**
 * Shrinks an array by removing ever smaller chunks. `fc.array` removes only from the front, which
 * takes minutes for a sequence whose first steps are needed.
 */
export class ChunkShrinkingArbitrary<Item> extends fc.Arbitrary<Item[]> {
  private readonly source: fc.Arbitrary<Item[]>;

  constructor(source: fc.Arbitrary<Item[]>) {
    super();
    this.source = source;
  }

  generate(random: fc.Random) {
    const items = this.source.generate(random, undefined).value;
    return new fc.Value(items, { length: items.length, endIndex: items.length } satisfies Chunk);
  }

  shrink(items: Item[], context: unknown) {
    return fc.stream(generateShorterArrays(items, context as Chunk));
  }

  canShrinkWithoutContext(_value: unknown): _value is Item[] {
    return false;
  }
}
