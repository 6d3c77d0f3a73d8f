import { SYNCED_COLLECTIONS } from "../storage/collections";
import { indexById } from "../storage/shardedCollection";
import { pushOperations } from "./push";

export function sortOperations(operations) {
  return [...operations].sort((a, b) => (a.occurredAt < b.occurredAt ? -1 : 1));
}

/**
 * Runs one exchange with the server. `commit(buildWrite)` writes the result of `buildWrite` to
 * `localCopy` inside the storage queue. `results` keeps push answers between failed cycles.
 */
export async function runSyncCycle(context) {
  try {
    if (!context.localCopy.state.metadata.isDownloaded) await downloadStore(context);
    await exchangeChanges(context);
  } catch (error) {
    if (error.code !== "epoch_changed") throw error;
    context.results.clear();
    await context.commit(() => prepareReplay(context.localCopy));
    await exchangeChanges(context);
  }
}

/** The first download saves each page, so that it resumes after an interruption. */
async function downloadStore({ api, getToken, clock, localCopy, commit, onProgress }) {
  const token = await getToken();
  let page = await api.sync.pullChanges(localCopy.state.metadata.cursor, token);
  let receivedCount = 0;
  while (page.remainingCount > 0) {
    const write = { changes: collectChanges({}, page), metadata: readMetadata(page, clock) };
    receivedCount += Object.values(page.records).flat().length;
    onProgress(receivedCount / (receivedCount + page.remainingCount));
    [page] = await Promise.all([api.sync.pullChanges(page.cursor, token), commit(() => write)]);
  }
  const metadata = { ...readMetadata(page, clock), isDownloaded: true };
  await commit(() => ({ changes: collectChanges({}, page), metadata }));
}

/** Pushes the outbox, pulls to the last page, and saves both outcomes in one write. */
async function exchangeChanges({ api, getToken, clock, localCopy, commit, loadHistory, results }) {
  const { collections, metadata } = localCopy.state;
  const operations = sortOperations(collections.outbox.values());
  await pushOperations({ api, getToken, cursor: metadata.cursor, operations, results });

  // An empty cursor asks for everything, so whatever the server does not send is gone.
  const isFullPull = metadata.cursor === "";
  if (isFullPull) await loadHistory();
  const changes = isFullPull ? listRemovals(localCopy.state.collections) : {};
  let page = { cursor: metadata.cursor };
  do {
    page = await api.sync.pullChanges(page.cursor, await getToken());
    collectChanges(changes, page);
  } while (page.remainingCount > 0);
  const pageMetadata = { ...readMetadata(page, clock), isDownloaded: true };

  const isRejected = (operation) => results.get(operation.id).outcome === "rejected";
  const rejections = operations
    .filter(isRejected)
    .map((operation) => ({ ...operation, error: results.get(operation.id).error }));
  const serverTime = Date.parse(page.serverTime);
  const acceptedOperations = capOperationTimes(
    operations.filter((operation) => !isRejected(operation)),
    serverTime,
  );
  await commit(async () => ({
    changes: {
      ...changes,
      outbox: new Map(operations.map((operation) => [operation.id, null])),
      rejections: indexById(rejections),
    },
    metadata: {
      ...pageMetadata,
      lastOperationTime: capLastOperationTime(localCopy.state, operations.length, serverTime),
    },
    values: await prepareAcknowledgement(localCopy, acceptedOperations, changes.members),
  }));
  results.clear();
}

/**
 * The server caps a time from a clock that was ahead. This does the same to the sorted
 * `operations` and keeps their order, so that they expire, and replay before later ones.
 */
function capOperationTimes(operations, serverTime) {
  return operations.map((operation, index) => {
    const maxTime = new Date(serverTime - (operations.length - 1 - index)).toISOString();
    return operation.occurredAt > maxTime ? { ...operation, occurredAt: maxTime } : operation;
  });
}

/** Once no queued operation has to stay in order, a clock that was ahead stops affecting times. */
function capLastOperationTime({ metadata, collections }, answeredCount, serverTime) {
  const { lastOperationTime } = metadata;
  const isOutboxDrained = collections.outbox.size === answeredCount;
  return isOutboxDrained ? Math.min(lastOperationTime, serverTime) : lastOperationTime;
}

/** Keeps accepted operations for a replay, except those that hold a deleted member's details. */
async function prepareAcknowledgement(localCopy, operations, memberChanges = new Map()) {
  const hasDeletion = [...memberChanges.values()].includes(null);
  const keptOperations = hasDeletion ? await localCopy.acknowledged.readRecords() : [];
  const isErased = ({ type, payload }) =>
    type === "member.save" && memberChanges.get(payload.id) === null;
  return localCopy.acknowledged.prepareWrite(
    operations.filter((operation) => !isErased(operation)),
    keptOperations.filter(isErased),
  );
}

/** After a server restore, queues the acknowledged operations again and drops the cursor. */
async function prepareReplay(localCopy) {
  const operations = await localCopy.acknowledged.readRecords();
  const replays = operations.map((operation) => ({
    ...operation,
    isDirect: false,
    isReplay: true,
  }));
  return { changes: { outbox: indexById(replays) }, metadata: { cursor: "" } };
}

function collectChanges(changes, page) {
  for (const [name, records] of Object.entries(page.records)) {
    changes[name] ??= new Map();
    for (const record of records) changes[name].set(record.id, record);
  }
  for (const [name, ids] of Object.entries(page.deletedIds)) {
    changes[name] ??= new Map();
    for (const id of ids) changes[name].set(id, null);
  }
  return changes;
}

function listRemovals(collections) {
  const removeAll = (name) => new Map(Array.from(collections[name].keys(), (id) => [id, null]));
  return Object.fromEntries(SYNCED_COLLECTIONS.map((name) => [name, removeAll(name)]));
}

function readMetadata(page, clock) {
  return {
    cursor: page.cursor,
    hasPaymentGateway: page.hasPaymentGateway,
    lastSyncedAt: page.serverTime,
    clockOffsetMs: Date.parse(page.serverTime) - clock.now(),
  };
}
