import { refreshRegions, startPolling } from "./regions.js";
import { addShortcuts, focusElement } from "./shortcuts.js";

const INBOX_POLL_DELAY_MS = 2000;
// A search reads the text of every message.
const SEARCH_POLL_DELAY_MS = 30_000;

const pageTitle = document.title;

async function refreshInbox() {
  await refreshRegions(document.getElementById("inbox").dataset.updatesUrl);
  const openCount = Number(document.getElementById("status-open").dataset.count);
  document.title = openCount > 0 ? `(${openCount}) ${pageTitle}` : pageTitle;
}

function moveFocus(offset) {
  const links = [...document.querySelectorAll(".thread-link")];
  const currentLink =
    document.querySelector(".thread-link:focus") ??
    document.querySelector(".thread-link[aria-current]");
  links[links.indexOf(currentLink) + offset]?.focus();
}

const isSearching = document.getElementById("search").defaultValue !== "";
startPolling(refreshInbox, isSearching ? SEARCH_POLL_DELAY_MS : INBOX_POLL_DELAY_MS);
addShortcuts({ j: () => moveFocus(1), k: () => moveFocus(-1), "/": () => focusElement("search") });
