import { getField, pressButton } from "./actions";
import { API_URL } from "./addresses";

// Seeded by `server/dev/support.py`.
const DEMO_AGENT = { email: "agent@awning.example", password: "awning-demo-agent" };

export const CONSOLE_URL = `${API_URL}/console/`;
export const CONSOLE_VIEWPORT = { width: 1440, height: 900 };

export async function signInAgent(page, password = DEMO_AGENT.password) {
  await page.setViewportSize(CONSOLE_VIEWPORT);
  await page.goto(CONSOLE_URL);
  await page.getByLabel("Email").fill(DEMO_AGENT.email);
  await page.getByLabel("Password").fill(password);
  await pressButton(page, "Sign in");
  await page.waitForLoadState();
}

export async function openThread(page, text) {
  await page.getByRole("link", { name: text }).click();
  await page.waitForURL(/threads/);
}

export function getTimeline(page) {
  return page.getByRole("region", { name: "Messages" });
}

export async function sendReply(page, text) {
  await getField(page, "Message").fill(text);
  await pressButton(page, "Send");
}

/** Sends `text` from the app's Help screen. */
export async function sendQuestion(page, text) {
  await getField(page, "Write a message").fill(text);
  await pressButton(page, "Send");
}
