import { waitForAnimations } from "./actions";

const PHONE = { width: 390, height: 844 };
const VARIANTS = {
  phone: { viewport: PHONE, colorScheme: "light", language: "en" },
  "small-dark": { viewport: { width: 360, height: 640 }, colorScheme: "dark", language: "en" },
  chinese: { viewport: PHONE, colorScheme: "light", language: "zh" },
  tablet: { viewport: { width: 1180, height: 820 }, colorScheme: "light", language: "en" },
};

async function applyVariant(page, { viewport, colorScheme, language }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    (code) => globalThis.awningDev.i18n.changeLanguage(code).then(() => {}),
    language,
  );
  await waitForAnimations(page);
}

/**
 * Saves the current state as `screenshots/<name>.<variant>.png`. The tablet layout mounts parts
 * of a screen again, so `isPhoneOnly` skips it where that would close what is open.
 */
export async function captureScreen(page, name, { isPhoneOnly = false } = {}) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (isPhoneOnly && variantName === "tablet") continue;
    await applyVariant(page, variant);
    const style = '[aria-label="Device panel"] { display: none }';
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png`, style });
  }
  await applyVariant(page, VARIANTS.phone);
}
