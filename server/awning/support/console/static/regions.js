import { sendRequest } from "./requests.js";

const listRegions = (root) => [...root.querySelectorAll("[data-region]")];

// What the server last rendered, which excludes changes such as an opened <details>.
const htmlById = new Map(listRegions(document).map((region) => [region.id, region.innerHTML]));

/** Replaces the content of each region that `url` renders differently now. */
export async function refreshRegions(url) {
  const response = await sendRequest(url);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const region of listRegions(page)) {
    if (region.innerHTML !== htmlById.get(region.id)) replaceRegion(region);
  }
}

function replaceRegion(newRegion) {
  const region = document.getElementById(newRegion.id);
  const focusedId = region.querySelector(":focus")?.id;
  const openIds = [...region.querySelectorAll("details[open]")].map(({ id }) => id);
  htmlById.set(newRegion.id, newRegion.innerHTML);
  region.replaceChildren(...newRegion.childNodes);
  for (const id of openIds) document.getElementById(id)?.setAttribute("open", "");
  document.getElementById(focusedId)?.focus({ preventScroll: true });
}

/** Calls `task` for as long as the page is open, `delayMs` after each call has settled. */
export function startPolling(task, delayMs) {
  setTimeout(() => task().finally(() => startPolling(task, delayMs)), delayMs);
}
