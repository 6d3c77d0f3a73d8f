import { DEMO_PHONES } from "../../dev/demoAccounts";
import {
  getButton,
  getField,
  getText,
  openDrawerEntry,
  pressButton,
  signIn,
} from "../support/actions";
import { captureScreen } from "../support/captureScreen";
import {
  CONSOLE_URL,
  CONSOLE_VIEWPORT,
  openThread,
  sendQuestion,
  sendReply,
  signInAgent,
} from "../support/console";
import { chooseFile } from "../support/files";
import { test } from "../support/fixtures";

const CONSOLE_VARIANTS = {
  narrow: { viewport: { width: 390, height: 844 }, colorScheme: "light" },
  dark: { viewport: { width: 1180, height: 820 }, colorScheme: "dark" },
  desktop: { viewport: CONSOLE_VIEWPORT, colorScheme: "light" },
};

async function captureConsole(page, name) {
  for (const [variantName, { viewport, colorScheme }] of Object.entries(CONSOLE_VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `screenshots/console/${name}.${variantName}.png` });
  }
}

test("a first question and the guides", async ({ page, store }) => {
  await signIn(page, store.phone);
  await openDrawerEntry(page, "Help");
  await captureScreen(page, "support/empty");
  await pressButton(page, "Guides");
  await captureScreen(page, "support/guides");
  await page.getByRole("searchbox").fill("payroll");
  await captureScreen(page, "support/guides-no-match");
  await pressButton(page, "Ask support");

  await getField(page, "Write a message").fill(
    "My labels come out blank since I changed the roll.",
  );
  await pressButton(page, /^Suggested guide/);
  await captureScreen(page, "support/guide");
  await pressButton(page, "Back");
  await pressButton(page, "Attach device details");
  await captureScreen(page, "support/device-details");
  await pressButton(page, "Attach to message");
  await pressButton(page, "Add a photo");
  await chooseFile(page, "Choose from gallery", "src/assets/icon.png");
  await getButton(page, "Remove: Photo").waitFor();
  await captureScreen(page, "support/draft");

  await page.context().setOffline(true);
  await pressButton(page, "Send");
  await pressButton(page, "Send");
  await captureScreen(page, "support/offline");
  await page.route("**/support/messages?*", (route) => route.fulfill({ status: 500, json: {} }));
  await page.context().setOffline(false);
  await getField(page, "Write a message").fill("Hello?");
  await getText(page, "Not sent").waitFor();
  await captureScreen(page, "support/failed");
  await page.unrouteAll();
  await pressButton(page, "Send");
  await getText(page, /^Sent /).waitFor();
  await pressButton(page, "View photo");
  await captureScreen(page, "support/photo");
});

test("a conversation in the app and the console", async ({ page, secondPage: agentPage }) => {
  await signInAgent(agentPage, "wrong password");
  await captureConsole(agentPage, "sign-in");
  await signInAgent(agentPage);
  await captureConsole(agentPage, "inbox");
  await agentPage.getByRole("link", { name: "Saved replies" }).click();
  await captureConsole(agentPage, "saved-replies");

  await signIn(page, DEMO_PHONES.owner);
  await pressButton(page, "Menu");
  await captureScreen(page, "support/drawer");
  await pressButton(page, /^Help/);
  await sendQuestion(page, "That worked, thank you!");
  await agentPage.goto(CONSOLE_URL);
  await openThread(agentPage, "Alex Morgan");
  await getText(page, /^Read /).waitFor();
  await getField(agentPage, "Message").fill("Glad to hear it.");
  await captureScreen(page, "support/thread");
  await captureConsole(agentPage, "thread");

  await agentPage.getByLabel("Button").selectOption("Scale");
  await sendReply(agentPage, "Glad to hear it. Your scale is the next step.");
  await getButton(page, "Open scale").waitFor();
  await pressButton(agentPage, "Resolve");
  await pressButton(page, "Skip: I have no printer");
  await pressButton(page, "Skip: I have no scale");
  await page.getByRole("radio", { name: "4 stars" }).click();
  await captureScreen(page, "support/rating");
  await pressButton(page, "Send rating");
  await agentPage.getByRole("radio", { name: "Internal note" }).check();
  await agentPage.getByRole("img", { name: "Rated 4 of 5" }).first().waitFor();
  await captureConsole(agentPage, "resolved");
});
