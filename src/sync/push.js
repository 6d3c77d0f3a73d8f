import { splitByJsonLength } from "../storage/shardedCollection";

const MAX_BATCH_COUNT = 200;
// JSON characters. At up to 3 bytes each, this stays below the server's 5 MB body limit.
const MAX_BATCH_LENGTH = 1_500_000;

/**
 * Pushes `operations` in order and adds the server's answers to `results`, a map by operation id.
 * Answered ones are skipped, so a long backlog gets through a connection that keeps dropping.
 */
export async function pushOperations({ api, getToken, cursor, operations, results }) {
  for (const batch of splitIntoBatches(operations.filter(({ id }) => !results.has(id)))) {
    const body = { cursor, operations: batch.map(({ isReplay, ...operation }) => operation) };
    const response = await pushBatch(api, body, await getToken(batch[0].staffId), await getToken());
    for (const result of response.results) results.set(result.id, result);
  }
}

/** The current staff member's token stands in for an author's missing or revoked one. */
async function pushBatch(api, body, authorToken, currentToken) {
  if (authorToken && authorToken !== currentToken) {
    try {
      return await api.sync.pushOperations(body, authorToken);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
  }
  return api.sync.pushOperations(body, currentToken);
}

/** Lazy, because measuring a long backlog is wasted while its first batch cannot be sent. */
function* splitIntoBatches(operations) {
  const runs = [];
  for (const operation of operations) {
    const run = runs.at(-1);
    if (run?.[0].staffId === operation.staffId && run.length < MAX_BATCH_COUNT) run.push(operation);
    else runs.push([operation]);
  }
  for (const run of runs) yield* splitByJsonLength(run, MAX_BATCH_LENGTH);
}
