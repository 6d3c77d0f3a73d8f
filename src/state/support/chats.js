import { createStore } from "zustand/vanilla";

import { EMPTY_CHAT } from "../../domain/supportChat";
import { loadPersistentStore } from "../persistentStore";

// Each field has the key `supportChats/<staffId>/<field>`, so a keystroke saves only the draft.
const KEY_PREFIX = "supportChats/";
const STORED_MESSAGE_COUNT = 100;

/** Loads `register.support`: `chats` by staff id, the `skippedSteps` and the unsaved `status`. */
export async function loadSupportStores(storage, onError) {
  const keys = await storage.listKeys(KEY_PREFIX);
  const values = await storage.readValues(keys);
  const chats = {};
  keys.forEach((key, index) => {
    const [, staffId, field] = key.split("/");
    chats[staffId] = { ...selectChat(chats, staffId), [field]: values[index] };
  });
  return {
    chats: createStore(() => chats),
    skippedSteps: await loadPersistentStore({
      storage,
      key: "skippedSetupSteps",
      initialState: {},
      onError,
    }),
    status: createStore(() => ({ isChatOpen: false, isAgentTyping: false, error: null })),
  };
}

export function selectChat(chats, staffId) {
  return chats[staffId] ?? EMPTY_CHAT;
}

export function getChat(register, staffId = register.getSession().staffId) {
  return selectChat(register.support.chats.getState(), staffId);
}

/** Applies `changes` at once and saves them in one transaction. A failed save becomes a toast. */
export function updateChat(register, changes, staffId = register.getSession().staffId) {
  const { storage, support, app } = register;
  const chat = getChat(register, staffId);
  const entries = Object.entries(changes)
    .filter(([field, value]) => value !== chat[field])
    .map(([field, value]) => [
      `${KEY_PREFIX}${staffId}/${field}`,
      field === "messages" ? value.slice(-STORED_MESSAGE_COUNT) : value,
    ]);
  if (entries.length === 0) return;
  support.chats.setState({ [staffId]: { ...chat, ...changes } });
  storage
    .runExclusive(() => storage.writeValues(Object.fromEntries(entries)))
    .catch(app.notices.getState().showError);
}
