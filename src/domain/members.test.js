import { buildMember } from "../../test/builders";
import { calculateTopUpBonus, getBirthdayInYear, getMemberLevels, searchMembers } from "./members";

test.each([
  [2027, "2027-02-28"],
  [2028, "2028-02-29"],
])("places a 29 February birthday in %i", (year, expected) => {
  expect(getBirthdayInYear("1996-02-29", year)).toBe(expected);
});

test.each([
  [49_999, 500],
  [50_000, 5000],
  [9999, 0],
])("gives a top-up of %i a bonus of %i", (amount, expected) => {
  const rules = [
    { amount: 50_000, bonus: 5000 },
    { amount: 10_000, bonus: 500 },
  ];

  expect(calculateTopUpBonus(amount, rules)).toBe(expected);
});

test("reaches a level at exactly its minimum spend", () => {
  const levels = new Map([
    ["gold", { name: "Gold", minSpend: 500 }],
    ["silver", { name: "Silver", minSpend: 100 }],
  ]);

  expect(getMemberLevels({ lifetimeSpend: 100 }, levels).level.name).toBe("Silver");
});

test.each(["LIN mei", "0110", "(415) 555", "４１５"])("finds a member by %j", (query) => {
  const member = buildMember({ name: "Mei Lin", phone: "+14155550110" });
  const other = buildMember({ name: "Ben", phone: "+12025559999" });

  expect(
    searchMembers(
      new Map([
        [1, member],
        [2, other],
      ]),
      query,
    ),
  ).toEqual([member]);
});
