import { recordCash } from "./shifts";

const MEMBER_DEFAULTS = {
  birthday: null,
  points: 0,
  balance: 0,
  bonusBalance: 0,
  lifetimeSpend: 0,
};

export const memberProjections = {
  "member.save": (draft, { payload, occurredAt }) =>
    draft.saveRecord("members", payload, ["name", "phone"], {
      ...MEMBER_DEFAULTS,
      createdAt: occurredAt,
    }),
  "member.delete": (draft, { payload }) => draft.removeRecord("members", payload.id),
  "memberLevel.save": (draft, { payload }) =>
    draft.saveRecord("memberLevels", payload, ["name", "minSpend", "discountPct"]),
  "memberLevel.delete": (draft, { payload }) => draft.removeRecord("memberLevels", payload.id),
  "topUp.create": (draft, operation) => {
    const { memberId, amount, bonus, method } = operation.payload;
    recordCash(draft, operation, "top_up", method === "cash" ? amount : 0);
    adjustMember(draft, memberId, { balance: amount + bonus, bonusBalance: bonus });
  },
};

/** Adds each of `deltas` to the member's field of that name, down to a floor of 0. */
export function adjustMember(draft, memberId, deltas) {
  const member = draft.getRecord("members", memberId);
  if (!member) return;
  const sums = Object.entries(deltas).map(([name, delta]) => [
    name,
    Math.max(member[name] + delta, 0),
  ]);
  draft.putRecord("members", { ...member, ...Object.fromEntries(sums) });
}
