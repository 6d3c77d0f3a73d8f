import { openTestRegister, startRegister, waitForWrites } from "../../../test/openTestRegister";
import { AppError } from "../../domain/errors";
import { countUnread } from "../../domain/supportChat";
import { signOut } from "../signOut";
import { getChat, updateChat } from "./chats";
import { setStepSkipped } from "./checklist";
import { markChatRead, sendDraft } from "./messages";

let device;
let staffId;

beforeEach(async () => {
  device = await openTestRegister();
  staffId = device.register.getSession().staffId;
  await syncChat();
});

afterEach(() => jest.useRealTimers());

const syncChat = () => device.register.chatSync.requestSync();
const getServerThread = () => device.server.support.getThread(staffId);
const listTexts = ({ messages }) => messages.map(({ text }) => text);
const addReply = (text) => device.server.support.addMessage(staffId, { text });
const emitChange = (page) => device.server.emitSocketEvent("support_changed", page);

function sendTexts(...texts) {
  for (const draftText of texts) {
    updateChat(device.register, { draftText });
    sendDraft(device.register);
  }
}

function addNumberedReplies(count) {
  for (let number = 1; number <= count; number += 1) addReply(String(number));
}

function failNextSend(status) {
  const error = new AppError("unknown", "request failed", { status });
  jest.spyOn(device.services.api.support, "sendMessage").mockRejectedValueOnce(error);
}

async function restartApp() {
  await waitForWrites(device.register);
  await startRegister(device);
}

test("sends messages written offline once and in order after a restart", async () => {
  device.setOnline(false);
  sendTexts("One", "Two", "Three");
  await restartApp();

  device.setOnline(true);
  await syncChat();

  expect(listTexts(getServerThread())).toEqual(["One", "Two", "Three"]);
  expect(getChat(device.register).outbox).toEqual([]);
});

test("does not duplicate a message whose response was lost", async () => {
  jest.spyOn(device.services.api.support, "sendMessage").mockImplementationOnce(async (...args) => {
    device.server.support.sendMessage(...args);
    throw new AppError("timeout", "response was lost");
  });

  sendTexts("One");
  await syncChat();

  expect(getChat(device.register)).toMatchObject({ messages: [{ text: "One" }], outbox: [] });
});

test("keeps the order through a server error", async () => {
  failNextSend(500);

  sendTexts("One", "Two");
  await syncChat();

  expect(listTexts(getServerThread())).toEqual(["One", "Two"]);
});

test("keeps a refused message and sends the next", async () => {
  failNextSend(422);

  sendTexts("Refused", "Accepted");
  await syncChat();

  expect(getChat(device.register)).toMatchObject({
    messages: [{ text: "Accepted" }],
    outbox: [{ message: { text: "Refused" }, error: { status: 422 } }],
  });
});

test.each([
  ["message_empty", { draftText: " \n" }],
  ["message_too_long", { draftText: "x".repeat(4001) }],
  ["too_many_unsent_messages", { draftText: "Look", draftPhoto: "A".repeat(1_500_000) }],
])("refuses with %s and keeps the draft", (code, draft) => {
  updateChat(device.register, draft);

  expect(() => sendDraft(device.register)).toThrow(expect.objectContaining({ code }));
  expect(getChat(device.register)).toMatchObject({ ...draft, outbox: [] });
});

test("keeps the draft through a restart", async () => {
  updateChat(device.register, { draftText: "Half a quest" });

  await restartApp();

  expect(getChat(device.register).draftText).toBe("Half a quest");
});

test("keeps the thread readable offline after a restart", async () => {
  emitChange(addReply("Hello"));
  device.setOnline(false);

  await restartApp();

  expect(listTexts(getChat(device.register))).toEqual(["Hello"]);
});

test("fetches a reply whose socket event was missed", async () => {
  addReply("Missed");

  emitChange(addReply("Delivered"));
  await new Promise(setImmediate);

  expect(listTexts(getChat(device.register))).toEqual(["Missed", "Delivered"]);
});

test("polls an open chat while the socket is down", async () => {
  device.register.closeRegister();
  jest.useFakeTimers();
  await restartApp();
  device.register.chatSync.openChat();
  await syncChat();
  addReply("Polled");

  await jest.advanceTimersByTimeAsync(3000);

  expect(listTexts(getChat(device.register))).toEqual(["Polled"]);
});

test("opens a 5,000-message thread with its newest page", async () => {
  addNumberedReplies(5000);

  await syncChat();

  const texts = listTexts(getChat(device.register));
  expect([texts[0], texts.at(-1)]).toEqual(["4951", "5000"]);
});

test("adds an older page before the first message", async () => {
  addNumberedReplies(120);
  await syncChat();

  await device.register.chatSync.loadOlderMessages();

  expect(listTexts(getChat(device.register))[0]).toBe("21");
});

test("starts again from the server's thread after a restore", async () => {
  addNumberedReplies(3);
  await syncChat();
  getServerThread().messages.splice(1);

  await syncChat();

  expect(listTexts(getChat(device.register))).toEqual(["1"]);
});

test("counts only agents' messages as unread", async () => {
  sendTexts("Question");
  addReply("Answer");
  await syncChat();

  expect(countUnread(getChat(device.register))).toBe(1);
});

test("reports what was read", async () => {
  emitChange(addReply("Answer"));

  markChatRead(device.register);
  await syncChat();

  expect(getServerThread().staffReadSequence).toBe(1);
});

test("reports a changed checklist", async () => {
  sendTexts("Question");
  await syncChat();

  setStepSkipped(device.register, "scale", true);
  await syncChat();

  expect(getServerThread().checklist.scale).toBe("skipped");
});

test("sends a waiting message to its author's thread after a staff switch", async () => {
  device.setOnline(false);
  sendTexts("From the owner");
  await syncChat();
  const phone = "+12025550102";
  device.server.isReachable = true;
  await device.services.api.auth.requestCode({ phone });

  await device.register.app.session
    .getState()
    .signIn({ phone, code: device.server.readCode(phone) });
  await syncChat();

  expect(listTexts(getServerThread())).toEqual(["From the owner"]);
  expect(getChat(device.register)).toMatchObject({ messages: [], outbox: [] });
});

test("stores no response that arrives after sign-out", async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  jest.spyOn(device.services.api.support, "listMessages").mockReturnValueOnce(response);
  const cycle = syncChat();
  await signOut(device.register);

  respond(addReply("Late"));
  await cycle;
  await waitForWrites(device.register);

  expect(await device.register.storage.listKeys("supportChats/")).toEqual([]);
});
