import { BUNDLES } from "./bundles";

const PLURAL_SUFFIX = /_(ordinal_)?(one|two|few|other)$/;

function listKeys(bundle, prefix = "") {
  return Object.entries(bundle).flatMap(([name, value]) =>
    typeof value === "string" ? `${prefix}${name}` : listKeys(value, `${prefix}${name}.`),
  );
}

const listLanguageKeys = (language) => BUNDLES[language].flatMap((bundle) => listKeys(bundle));

test("has the same keys in English and Chinese", () => {
  const [englishKeys, chineseKeys] = ["en", "zh"].map((language) =>
    [...new Set(listLanguageKeys(language).map((key) => key.replace(PLURAL_SUFFIX, "")))].sort(),
  );

  expect(chineseKeys).toEqual(englishKeys);
});

test("defines each key in one bundle", () => {
  const keys = listLanguageKeys("en");

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
