/** CPU-bound work that yields after each short step, so that its caller can pause it. */
export type Computation<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

/** Like `Array.prototype.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Computation<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}
