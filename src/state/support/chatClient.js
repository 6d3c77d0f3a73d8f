import { AppError, isConnectionError } from "../../domain/errors";
import { getLastSequence, mergePage } from "../../domain/supportChat";
import { getChat, updateChat } from "./chats";
import { getChecklist } from "./checklist";
import { removeFromOutbox, setMessageError } from "./messages";

// Repeating a message that got one of these cannot succeed, so it must not block later ones.
const REFUSAL_STATUSES = [400, 409, 413, 422];
const NO_HISTORY = { messages: [], readSequence: 0, reportedReadSequence: 0, agentReadSequence: 0 };

const isRefusal = (error) => REFUSAL_STATUSES.includes(error?.status);

/** The server calls of one staff member's chat. A response that follows `signal` is dropped. */
export function createChatClient(register, staffId, signal) {
  const readChat = () => getChat(register, staffId);
  const writeChat = (changes) => updateChat(register, changes, staffId);
  let reportedChecklistJson = null;

  async function callApi(name, ...args) {
    const token = await register.app.session.getState().getToken(staffId);
    return register.services.api.support[name](...args, token).finally(() => {
      // Sign-out erases the storage, which a late response must not write to again.
      if (signal.aborted) throw new AppError("cancelled", "register is closed");
    });
  }

  async function pullMessages() {
    const after = getLastSequence(readChat());
    const page = await callApi("listMessages", { after });
    if ((page.thread?.lastSequence ?? 0) < after) {
      // The server was restored from a backup that lacks the newest messages.
      writeChat(NO_HISTORY);
      return pullMessages();
    }
    return writeChat(mergePage(readChat(), page));
  }

  async function pushMessage(message) {
    try {
      const page = await callApi("sendMessage", message, { after: getLastSequence(readChat()) });
      writeChat(mergePage(readChat(), page));
      removeFromOutbox(register, message.id, staffId);
    } catch (error) {
      if (isConnectionError(error) || signal.aborted) throw error;
      const { code, status, details } = error;
      setMessageError(register, message.id, { code, status, details }, staffId);
      if (!isRefusal(error)) throw error;
    }
  }

  async function pushOutbox() {
    const findNextEntry = () => readChat().outbox.find(({ error }) => !isRefusal(error));
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await pushMessage(entry.message);
    }
  }

  async function reportProgress() {
    const { messages, readSequence, reportedReadSequence } = readChat();
    const checklist = getChecklist(register);
    const checklistJson = JSON.stringify(checklist);
    const hasNews = readSequence > reportedReadSequence || checklistJson !== reportedChecklistJson;
    if (messages.length === 0 || !hasNews) return;
    await callApi("reportActivity", { readSequence, checklist });
    reportedChecklistJson = checklistJson;
    writeChat({ reportedReadSequence: readSequence });
  }

  async function loadOlderMessages() {
    const getFirstSequence = () => readChat().messages[0]?.sequence;
    const before = getFirstSequence();
    const page = await callApi("listMessages", { before });
    if (getFirstSequence() !== before) return;
    writeChat({ messages: [...page.messages, ...readChat().messages] });
  }

  const reportTyping = () => callApi("reportActivity", { isTyping: true });
  return { pushOutbox, pullMessages, reportProgress, loadOlderMessages, reportTyping };
}
