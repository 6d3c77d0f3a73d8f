import { AppError } from "./errors";
import { MAX_MESSAGE_LENGTH } from "./limits";

// JSON characters. The outbox is one stored value, which each change rewrites.
const MAX_OUTBOX_LENGTH = 1_500_000;

export const EMPTY_DRAFT = { draftText: "", draftPhoto: null, draftDetails: null };

/** One staff member's conversation on this register. */
export const EMPTY_CHAT = {
  // Consecutive by `sequence`, oldest first.
  messages: [],
  // Entries are `{message, createdAt, error}`, in the order of writing.
  outbox: [],
  readSequence: 0,
  reportedReadSequence: 0,
  agentReadSequence: 0,
  agentReadAt: null,
  hasLoaded: false,
  ...EMPTY_DRAFT,
};

export function isFromAgent(message) {
  return message.kind === "reply" || message.kind === "resolution";
}

export function getLastSequence(chat) {
  return chat.messages.at(-1)?.sequence ?? 0;
}

export function countUnread({ messages, readSequence }) {
  return messages.filter((message) => isFromAgent(message) && message.sequence > readSequence)
    .length;
}

/** Tells whether messages are missing between `chat` and the server's `page`. */
export function hasGap(chat, page) {
  return page.messages[0]?.sequence > getLastSequence(chat) + 1;
}

/** Returns the changes that the newest `page` makes. After a gap, it replaces the history. */
export function mergePage(chat, page) {
  const { thread } = page;
  if (!thread) return { hasLoaded: true };
  const changes = {
    hasLoaded: true,
    readSequence: Math.max(chat.readSequence, thread.staffReadSequence),
    reportedReadSequence: Math.max(chat.reportedReadSequence, thread.staffReadSequence),
  };
  const newMessages = page.messages.filter(({ sequence }) => sequence > getLastSequence(chat));
  if (newMessages.length > 0) {
    changes.messages = hasGap(chat, page) ? newMessages : [...chat.messages, ...newMessages];
    const newIds = newMessages.map(({ id }) => id);
    changes.outbox = chat.outbox.filter(({ message }) => !newIds.includes(message.id));
  }
  if (thread.agentReadSequence > chat.agentReadSequence) {
    changes.agentReadSequence = thread.agentReadSequence;
    changes.agentReadAt = thread.agentReadAt;
  }
  return changes;
}

/** Throws unless `message` has content, is within the limit, and fits in `outbox`. */
export function validateMessage(message, outbox) {
  const { text, photo, deviceDetails, rating } = message;
  if (!text && !photo && !deviceDetails && !rating) {
    throw new AppError("message_empty", "text, photo, deviceDetails and rating are all empty");
  }
  // The server counts code points.
  const { length } = [...text];
  if (length > MAX_MESSAGE_LENGTH) {
    throw new AppError("message_too_long", `length=${length} exceeds max=${MAX_MESSAGE_LENGTH}`, {
      details: { length, max: MAX_MESSAGE_LENGTH },
    });
  }
  if (JSON.stringify([outbox, message]).length > MAX_OUTBOX_LENGTH) {
    throw new AppError("too_many_unsent_messages", `outbox exceeds max=${MAX_OUTBOX_LENGTH}`);
  }
}
