import { startComposer } from "./composer.js";
import { refreshRegions, startPolling } from "./regions.js";
import { postValues } from "./requests.js";
import { addShortcuts, focusElement } from "./shortcuts.js";

const POLL_DELAY_MS = 1000;

const { updatesUrl, readUrl } = document.getElementById("main").dataset;

async function markRead() {
  const sequence = document.querySelector("[data-unread-sequence]")?.dataset.unreadSequence;
  if (sequence && !document.hidden) await postValues(readUrl, { sequence });
}

async function refreshThread() {
  if (document.hidden) return;
  await refreshRegions(updatesUrl);
  await markRead();
}

markRead();
startPolling(refreshThread, POLL_DELAY_MS);
startComposer({ onSent: refreshThread });
addShortcuts({ a: () => focusElement("assignee"), e: () => focusElement("change-status") });
