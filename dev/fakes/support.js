const PAGE_SIZE = 50;

/** The support threads of the fake server. `findStaffId` maps a token to its staff member. */
export function createFakeSupport(clock, findStaffId) {
  const threadsById = new Map();

  function getThread(id) {
    if (!threadsById.has(id)) {
      threadsById.set(id, { id, messages: [], staffReadSequence: 0, agentReadSequence: 0 });
    }
    return threadsById.get(id);
  }

  function readPage(staffId, { after = 0, before = Infinity }) {
    const { messages, checklist, ...thread } = getThread(staffId);
    const matches = messages.filter(({ sequence }) => sequence > after && sequence < before);
    return {
      thread: messages.length > 0 ? { ...thread, lastSequence: messages.length } : null,
      messages: matches.slice(-PAGE_SIZE),
    };
  }

  /** Adds a message, by default an agent's reply, and returns the body of its socket event. */
  function addMessage(staffId, fields) {
    const thread = getThread(staffId);
    const sequence = thread.messages.length + 1;
    const createdAt = new Date(clock.now()).toISOString();
    const message = { id: `message-${sequence}`, kind: "reply", text: "", ...fields };
    thread.messages.push({ ...message, sequence, createdAt });
    if (message.kind === "reply") {
      Object.assign(thread, { agentReadSequence: sequence, agentReadAt: createdAt });
    }
    return readPage(staffId, { after: sequence - 1 });
  }

  function sendMessage(message, range, token) {
    const staffId = findStaffId(token);
    if (!getThread(staffId).messages.some(({ id }) => id === message.id)) {
      addMessage(staffId, { ...message, kind: message.rating ? "rating" : "question" });
    }
    return readPage(staffId, range);
  }

  function reportActivity({ readSequence, checklist, isTyping }, token) {
    if (isTyping) return;
    Object.assign(getThread(findStaffId(token)), { staffReadSequence: readSequence, checklist });
  }

  const listMessages = (range, token) => readPage(findStaffId(token), range);
  return { getThread, addMessage, listMessages, sendMessage, reportActivity };
}
