/** Yields arrays of at most `batchSize` items from a synchronous or asynchronous iterable. */
export async function* iterateBatches(items, batchSize) {
  let batch = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
