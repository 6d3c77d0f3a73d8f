import { v4 as generateId } from "uuid";

import { EMPTY_DRAFT, getLastSequence, validateMessage } from "../../domain/supportChat";
import { getChat, updateChat } from "./chats";

/** Moves the draft to the outbox. A refusal throws and leaves the draft as it is. */
export function sendDraft(register) {
  const { draftText, draftPhoto, draftDetails } = getChat(register);
  const content = { text: draftText.trim(), photo: draftPhoto, deviceDetails: draftDetails };
  enqueueMessage(register, content, EMPTY_DRAFT);
}

export function sendRating(register, rating, comment) {
  enqueueMessage(register, { rating, text: comment.trim() });
}

function enqueueMessage(register, content, otherChanges) {
  const { outbox } = getChat(register);
  const message = { id: generateId(), ...content };
  validateMessage(message, outbox);
  const createdAt = new Date(register.engine.getTime()).toISOString();
  updateChat(register, { outbox: [...outbox, { message, createdAt }], ...otherChanges });
  register.chatSync.requestSync();
}

export function setMessageError(register, messageId, error, staffId) {
  const outbox = getChat(register, staffId).outbox.map((entry) =>
    entry.message.id === messageId ? { ...entry, error } : entry,
  );
  updateChat(register, { outbox }, staffId);
}

export function retryMessage(register, messageId) {
  setMessageError(register, messageId, null);
  register.chatSync.requestSync();
}

export function removeFromOutbox(register, messageId, staffId) {
  const { outbox } = getChat(register, staffId);
  const remainingEntries = outbox.filter(({ message }) => message.id !== messageId);
  updateChat(register, { outbox: remainingEntries }, staffId);
}

export function markChatRead(register) {
  updateChat(register, { readSequence: getLastSequence(getChat(register)) });
  register.chatSync.requestSync();
}
