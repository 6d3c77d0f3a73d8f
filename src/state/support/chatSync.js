import { hasGap, isFromAgent, mergePage } from "../../domain/supportChat";
import { createScheduler } from "../../sync/scheduler";
import { createChatClient } from "./chatClient";
import { getChat, updateChat } from "./chats";

const POLL_INTERVAL_MS = 3000;
const TYPING_REPORT_INTERVAL_MS = 3000;
const TYPING_DISPLAY_MS = 5000;

/** Keeps the support chats of `register` in step with the server until `stopSync`. */
export function startChatSync(register) {
  const { app, services, socket, support } = register;
  const abortController = new AbortController();
  const scheduler = createScheduler(runCycle);
  const requestSync = () => scheduler.requestRun();
  const clientsByStaffId = {};
  let typingTimer = null;
  let nextTypingReportTime = 0;

  function getClient(staffId = register.getSession().staffId) {
    clientsByStaffId[staffId] ??= createChatClient(register, staffId, abortController.signal);
    return clientsByStaffId[staffId];
  }

  function recordError(error) {
    if (error.name !== "AppError") app.notices.getState().showError(error);
    support.status.setState({ error });
  }

  async function runCycle() {
    const client = getClient();
    try {
      await client.pushOutbox().finally(client.pullMessages);
      await client.reportProgress();
      support.status.setState({ error: null });
      await pushAllOutboxes();
      return true;
    } catch (error) {
      recordError(error);
      return false;
    }
  }

  /** A colleague's messages leave under their own token, or wait for their next sign-in. */
  async function pushAllOutboxes() {
    for (const [staffId, { outbox }] of Object.entries(support.chats.getState())) {
      const canPush = outbox.length > 0 && (await app.session.getState().getToken(staffId));
      if (canPush) await getClient(staffId).pushOutbox();
    }
  }

  function setAgentTyping(isAgentTyping) {
    clearTimeout(typingTimer);
    support.status.setState({ isAgentTyping });
    if (isAgentTyping) typingTimer = setTimeout(() => setAgentTyping(false), TYPING_DISPLAY_MS);
  }

  function receivePage(page) {
    const chat = getChat(register, page.thread.id);
    if (page.messages.some(isFromAgent)) setAgentTyping(false);
    if (hasGap(chat, page)) requestSync();
    else updateChat(register, mergePage(chat, page), page.thread.id);
  }

  function reportTyping() {
    const now = services.clock.now();
    if (!socket.connected || now < nextTypingReportTime) return;
    nextTypingReportTime = now + TYPING_REPORT_INTERVAL_MS;
    getClient().reportTyping().catch(recordError);
  }

  /** Polls whenever the socket is down, until the returned function is called. */
  function openChat() {
    const timer = setInterval(() => socket.connected || requestSync(), POLL_INTERVAL_MS);
    support.status.setState({ isChatOpen: true });
    requestSync();
    return () => {
      clearInterval(timer);
      support.status.setState({ isChatOpen: false });
    };
  }

  socket.on("connect", requestSync);
  socket.on("support_changed", receivePage);
  socket.on("support_typing", () => setAgentTyping(true));
  const cleanups = [
    scheduler.stopRuns,
    () => abortController.abort(),
    () => clearTimeout(typingTimer),
    () => socket.off("support_changed", receivePage),
    services.network.subscribe(requestSync),
    app.session.subscribe(({ session }) => {
      setAgentTyping(false);
      if (session) requestSync();
      else stopSync();
    }),
  ];

  function stopSync() {
    cleanups.forEach((cleanUp) => cleanUp());
  }

  return {
    requestSync,
    openChat,
    reportTyping,
    loadOlderMessages: () => getClient().loadOlderMessages(),
    stopSync,
  };
}
