import { groupByStoreDay } from "../../../../domain/storeTime";

/**
 * Returns the rows of the thread, newest first: `{id, day}` for a day separator and otherwise
 * `{id, message, createdAt}`. Unsent messages and the newest question also have a `mark`.
 */
export function buildThreadRows({ messages, outbox, agentReadSequence, agentReadAt }, timeZone) {
  const lastQuestion = messages.findLast(({ kind }) => kind === "question");
  const sentRows = messages.map((message) => {
    const row = { id: message.id, message, createdAt: message.createdAt };
    if (message !== lastQuestion) return row;
    return message.sequence <= agentReadSequence
      ? { ...row, mark: "read", markedAt: agentReadAt }
      : { ...row, mark: "sent", markedAt: message.createdAt };
  });
  const unsentRows = outbox.map((entry) => ({
    ...entry,
    id: entry.message.id,
    mark: entry.error ? "failed" : "waiting",
  }));
  const rows = [...sentRows, ...unsentRows].reverse();
  return groupByStoreDay(rows, "createdAt", timeZone).flatMap(({ day, records }) => [
    ...records,
    { id: day, day },
  ]);
}
