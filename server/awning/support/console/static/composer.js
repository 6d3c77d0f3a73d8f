import { postValues } from "./requests.js";
import { addShortcuts } from "./shortcuts.js";

const TYPING_INTERVAL_MS = 3000;
const DRAFT_KEY = `draft:${location.pathname}`;

const form = document.getElementById("composer");
const textField = form.elements.text;
const replyMode = document.getElementById("reply-mode");
const noteMode = document.getElementById("note-mode");
const sendButton = document.getElementById("send");
const errorText = document.getElementById("composer-error");

let nextTypingTime = 0;

function saveDraft() {
  sessionStorage.setItem(DRAFT_KEY, new URLSearchParams(new FormData(form)));
}

function restoreDraft() {
  for (const [name, value] of new URLSearchParams(sessionStorage.getItem(DRAFT_KEY) ?? "")) {
    form.elements[name].value = value;
  }
}

function announceTyping() {
  if (noteMode.checked || Date.now() < nextTypingTime) return;
  nextTypingTime = Date.now() + TYPING_INTERVAL_MS;
  postValues(form.dataset.typingUrl);
}

async function describeFailure(response) {
  if (response?.status === 422) return (await response.json()).errors.join(" ");
  if (response?.status === 413) return "That's too long. Shorten it and try again.";
  return "That didn't go through. Your text is still here, so try again.";
}

/** Resolves to whether the server accepted the message. */
async function sendMessage() {
  if (sendButton.disabled) return false;
  sendButton.disabled = textField.readOnly = true;
  const url = form.elements.url.value;
  const response = await postValues(url, new FormData(form));
  sendButton.disabled = textField.readOnly = false;
  errorText.textContent = response?.ok ? "" : await describeFailure(response);
  if (!response?.ok) return false;
  form.reset();
  // The mode stays, so that a second note cannot reach the store by accident.
  form.elements.url.value = url;
  sessionStorage.removeItem(DRAFT_KEY);
  return true;
}

function startWriting(mode) {
  mode.click();
  textField.focus();
}

export function startComposer({ onSent }) {
  restoreDraft();
  const savedReply = document.getElementById("saved-reply");
  // The inserted text stays selected, so arrowing through the options replaces it.
  savedReply.addEventListener("input", () => {
    const { selectionStart, selectionEnd } = textField;
    textField.setRangeText(savedReply.value, selectionStart, selectionEnd, "select");
  });
  savedReply.addEventListener("blur", () => (textField.selectionStart = textField.selectionEnd));
  textField.addEventListener("input", announceTyping);
  form.addEventListener("input", saveDraft);
  form.addEventListener("keydown", (event) => {
    if (event.key === "Enter" && (event.ctrlKey || event.metaKey)) form.requestSubmit();
  });
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    if (await sendMessage()) await onSent();
  });
  addShortcuts({ r: () => startWriting(replyMode), n: () => startWriting(noteMode) });
}
