const AT_ONCE = 8;

/** After a failure it starts no more, and throws once those under way have ended, so that all can be undone. */
export async function inParallel<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  run: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = (async function* () {
    yield* items;
  })();
  const workers = Array.from({ length: AT_ONCE }, async () => {
    for await (const item of queue) await run(item);
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
