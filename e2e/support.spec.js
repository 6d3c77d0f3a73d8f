import { randomUUID } from "node:crypto";

import {
  getButton,
  getField,
  getText,
  openDrawerEntry,
  pressButton,
  signIn,
} from "./support/actions";
import { API_URL } from "./support/addresses";
import { getTimeline, openThread, sendQuestion, sendReply, signInAgent } from "./support/console";
import { chooseFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { connectBluetoothDevice } from "./support/hardware";

// The inbox spans every store on the server, so each test finds its thread by unique text.
const buildQuestion = (text = "Question") => `${text} ${randomUUID().slice(0, 8)}`;

async function openHelp(page, store) {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Help");
}

async function postQuestion({ api, session }, text = buildQuestion()) {
  await api.support.sendMessage({ id: randomUUID(), text }, {}, session.token);
  return text;
}

async function openNewThread(page, store, text) {
  const question = await postQuestion(store, text);
  await signInAgent(page);
  await openThread(page, question);
}

test("acceptance support: a question asked offline is answered live, resolved and rated", async ({
  page,
  secondPage: agentPage,
  store,
}) => {
  const question = buildQuestion("My labels come out blank.");
  await signInAgent(agentPage);
  await openHelp(page, store);

  await page.context().setOffline(true);
  await pressButton(page, "Skip: I have no scale");
  await pressButton(page, "Attach device details");
  await pressButton(page, "Attach to message");
  await sendQuestion(page, question);
  await expect(getText(page, "Waiting to send")).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, /^Sent /)).toBeVisible();

  await openThread(agentPage, question);
  const storePane = agentPage.getByRole("complementary", { name: "Store" });
  await expect(storePane).toContainText(/Scale\s*Skipped/);
  await expect(storePane).toContainText(/Label printer\s*Not set up/);
  await expect(getText(page, /^Read /)).toBeVisible();

  await getField(agentPage, "Message").fill("Your printer may be in receipt mode.");
  await expect(getText(page, "Awning support is typing")).toBeVisible();
  await agentPage.getByLabel("Guide").selectOption("Fix blank labels");
  await pressButton(agentPage, "Send");
  await expect(getText(page, "Your printer may be in receipt mode.")).toBeVisible();
  await pressButton(page, "Fix blank labels");
  await pressButton(page, "Ask support");

  await pressButton(agentPage, "Resolve");
  await page.getByRole("radio", { name: "5 stars" }).click();
  await pressButton(page, "Send rating");
  await expect(storePane.getByRole("img", { name: "Rated 5 of 5" })).toBeVisible();
  await expect(getTimeline(agentPage).getByText(question)).toHaveCount(1);
});

test("a photo sent offline survives a restart and reaches the agent", async ({
  page,
  secondPage: agentPage,
  store,
}) => {
  const question = buildQuestion();
  await openHelp(page, store);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, "Add a photo");
  await chooseFile(page, "Choose from gallery", "src/assets/icon.png");
  await expect(getButton(page, "Remove: Photo")).toBeVisible();
  await sendQuestion(page, question);
  await expect(getText(page, "Waiting to send")).toBeVisible();

  await page.reload();
  await expect(getText(page, "Waiting to send")).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await signInAgent(agentPage);
  await openThread(agentPage, question);
  await expect(agentPage.getByAltText("Photo from the store")).toHaveJSProperty(
    "naturalWidth",
    1024,
  );
});

test("a file that is not an image is refused and the draft stays", async ({ page, store }) => {
  await openHelp(page, store);
  await getField(page, "Write a message").fill("See the photo");

  await pressButton(page, "Add a photo");
  await chooseFile(page, "Choose from gallery", { name: "notes.txt", content: "plain text" });

  await expect(getText(page, /isn't a picture Awning can read/)).toBeVisible();
  await expect(getField(page, "Write a message")).toHaveValue("See the photo");
});

test("connecting a scale from the checklist ticks its step", async ({ page, store }) => {
  await openHelp(page, store);

  await connectBluetoothDevice(page, "Set up: Connect a scale", "Counter scale");

  await expect(page.getByLabel("Connect a scale: done")).toBeVisible();
});

test("a reply outside the chat shows a badge, and its button opens the screen", async ({
  page,
  secondPage: agentPage,
  store,
}) => {
  await openNewThread(agentPage, store);
  await signIn(page, store.phone);

  await agentPage.getByLabel("Button").selectOption("Sync");
  await sendReply(agentPage, "Please check this screen.");

  await openDrawerEntry(page, "Help 1 new");
  await pressButton(page, "Open Sync");
  await expect(getButton(page, "Sync now")).toBeVisible();
});

test("scrolling up loads older messages", async ({ page, store }) => {
  for (let number = 1; number <= 70; number += 1) await postQuestion(store, `Message ${number}`);
  await openHelp(page, store);
  await getText(page, "Message 70").hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getText(page, "Message 1")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("markup in a message stays text in the live console", async ({ page, store }) => {
  await openNewThread(page, store);

  await postQuestion(store, "<b>Bold</b> & <img src=x>");

  await expect(getTimeline(page).getByText("<b>Bold</b> & <img src=x>")).toBeVisible();
});

test("the console keeps a refused reply, also after a reload", async ({ page, store }) => {
  await openNewThread(page, store);

  await sendReply(page, "x".repeat(4001));
  await expect(getText(page, "That's too long. The limit is 4000 characters.")).toBeVisible();
  await page.reload();

  await expect(getField(page, "Message")).toHaveValue("x".repeat(4001));
});

test("an agent finds a thread and sends a saved reply by keyboard", async ({ page, store }) => {
  const question = await postQuestion(store);
  await signInAgent(page);

  await page.keyboard.type(`/${question}\n`);
  await page.waitForURL(/search=/);
  await page.keyboard.type("j\n");
  await page.waitForURL(/threads/);
  for (const key of ["r", "Tab", "ArrowDown", "ArrowDown", "Control+Enter"]) {
    await page.keyboard.press(key);
  }

  const expectedText = "Could you send a photo of what you see? Use the picture button below.";
  await expect(getTimeline(page).getByText(expectedText, { exact: true })).toBeVisible();
});
