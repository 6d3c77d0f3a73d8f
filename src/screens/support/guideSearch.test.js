import { createInstance } from "i18next";

import openApi from "../../../server/openapi.json";
import en from "../../i18n/en/support.json";
import zh from "../../i18n/zh/support.json";
import { listGuides, searchGuides, suggestGuides } from "./guideSearch";
import { GUIDES, SCREENS } from "./links";

const i18n = createInstance();
i18n.init({ resources: { en: { translation: en }, zh: { translation: zh } } });

const getGuides = (language) => listGuides(i18n.getFixedT(language));

test.each([
  ["en", "My printer's labels come out BLANK", "blankLabels"],
  ["en", "The receipt won't print", "printer"],
  ["en", "It shows no weight", "scale"],
  ["en", "Our Wi-Fi is down", "offline"],
  ["en", "The drawer is $5 short", "closeShift"],
  ["en", "My scale labels don't scan", "scaleLabels"],
  ["zh", "条码秤的标签扫不出来", "scaleLabels"],
  ["zh", "晚上怎么打折", "markdown"],
  ["en", "The lettuce is spoiled", "waste"],
  ["en", "Good morning", undefined],
  ["zh", "打印出来的标签是空白的", "blankLabels"],
  ["zh", "顾客要退货怎么办", "refunds"],
  ["zh", "可以用Excel吗", "import"],
])("suggests in %s for %j the guide %s", (language, text, expectedId) => {
  expect(suggestGuides(getGuides(language), text)[0]?.id).toBe(expectedId);
});

test.each([
  ["en", "thermal"],
  ["zh", "热敏"],
])("searches the steps in %s", (language, query) => {
  expect(searchGuides(getGuides(language), query).map(({ id }) => id)).toEqual(["blankLabels"]);
});

test.each([
  ["guideId", GUIDES],
  ["screenId", SCREENS],
])("knows every %s that an agent can send", (field, linksById) => {
  const serverIds = openApi.components.schemas.SupportMessage.properties[field].enum;

  expect(Object.keys(linksById)).toEqual(serverIds.filter(Boolean));
});
