const TIMEOUT_MS = 15_000;

const csrfToken = document.querySelector("meta[name=csrf-token]").content;

/** Resolves to the response, or to null when the server is unreachable. */
export async function sendRequest(url, options) {
  const response = await fetch(url, {
    redirect: "manual",
    headers: { "X-CSRFToken": csrfToken },
    signal: AbortSignal.timeout(TIMEOUT_MS),
    ...options,
  }).catch(() => null);
  document.getElementById("connection-error").hidden = response !== null && response.status < 500;
  // The only redirect is to the sign-in page, after the session has ended.
  if (response?.type === "opaqueredirect") location.reload();
  return response;
}

export function postValues(url, values) {
  return sendRequest(url, { method: "POST", body: new URLSearchParams(values) });
}
