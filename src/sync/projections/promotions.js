const REQUIRED_FIELDS = ["type", "params", "startsAt", "endsAt"];
const DEFAULTS = { name: "", productIds: [], status: "draft", isDaily: false, aiGenerated: false };

export const promotionProjections = {
  "promotion.save": (draft, { payload }) =>
    draft.saveRecord("promotions", payload, REQUIRED_FIELDS, DEFAULTS),
  "promotion.delete": (draft, { payload }) => draft.removeRecord("promotions", payload.id),
};
