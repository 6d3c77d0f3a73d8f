import { evaluateCountPromotion } from "./countPromotions";

const MAX_EXHAUSTIVE_COMBINATIONS = 1024;

// An entry is a line's promotion options. Its choice is a count promotion, or null for the
// line's own timed discount.

/** Returns a map from each count promotion to its lines, chosen for the largest total saving. */
export function assignPromotions(entries) {
  const linesByPromotion = new Map();
  for (const component of findComponents(entries)) {
    const assignment = createAssignment(component);
    const contestedEntries = component.filter((entry) => listChoices(entry).length > 1);
    const combinationCount = contestedEntries.reduce(
      (count, entry) => count * listChoices(entry).length,
      1,
    );
    if (combinationCount <= MAX_EXHAUSTIVE_COMBINATIONS) {
      searchExhaustively(assignment, contestedEntries);
    } else {
      searchLocally(assignment, contestedEntries);
    }
    for (const promotion of assignment.candidates.keys()) {
      linesByPromotion.set(promotion, assignment.listLines(promotion));
    }
  }
  return linesByPromotion;
}

export function groupByCountPromotion(entries) {
  const groups = new Map();
  for (const entry of entries) {
    for (const promotion of entry.countPromotions) {
      if (!groups.has(promotion)) groups.set(promotion, []);
      groups.get(promotion).push(entry);
    }
  }
  return groups;
}

// Joining a pool never lowers its saving, so staying out is a choice only with a timed discount.
function listChoices(entry) {
  return entry.timedSaving > 0 ? [null, ...entry.countPromotions] : entry.countPromotions;
}

/** Splits `entries` into groups that share no count promotion and can be searched separately. */
function findComponents(entries) {
  const unvisitedGroups = groupByCountPromotion(entries);
  const components = [];
  for (const group of unvisitedGroups.values()) {
    const members = new Set(group);
    for (const member of members) {
      for (const promotion of member.countPromotions) {
        unvisitedGroups.get(promotion)?.forEach((entry) => members.add(entry));
        unvisitedGroups.delete(promotion);
      }
    }
    components.push(entries.filter((entry) => members.has(entry)));
  }
  return components;
}

/** Holds one choice per entry, and evaluates again only the pools that a change touches. */
function createAssignment(entries) {
  const candidates = groupByCountPromotion(entries);
  const choices = new Map();
  const poolSavings = new Map();
  const changedPools = new Set();
  let totalSaving = 0;

  const listLines = (promotion) =>
    candidates
      .get(promotion)
      .filter((entry) => choices.get(entry) === promotion)
      .map((entry) => entry.line);

  function setChoice(entry, choice) {
    const previousChoice = choices.get(entry);
    choices.set(entry, choice);
    if (previousChoice === null) totalSaving -= entry.timedSaving;
    if (choice === null) totalSaving += entry.timedSaving;
    if (previousChoice) changedPools.add(previousChoice);
    if (choice) changedPools.add(choice);
  }

  function getSaving() {
    for (const promotion of changedPools) {
      const { saving } = evaluateCountPromotion(promotion, listLines(promotion));
      totalSaving += saving - (poolSavings.get(promotion) ?? 0);
      poolSavings.set(promotion, saving);
    }
    changedPools.clear();
    return totalSaving;
  }

  for (const entry of entries) setChoice(entry, listChoices(entry)[0]);
  return { candidates, choices, listLines, setChoice, getSaving };
}

function searchExhaustively(assignment, entries) {
  let best = { saving: -1, choices: [] };
  function visitEntry(index) {
    if (index < entries.length) {
      for (const choice of listChoices(entries[index])) {
        assignment.setChoice(entries[index], choice);
        visitEntry(index + 1);
      }
    } else if (assignment.getSaving() > best.saving) {
      const choices = entries.map((entry) => assignment.choices.get(entry));
      best = { saving: assignment.getSaving(), choices };
    }
  }
  visitEntry(0);
  entries.forEach((entry, index) => assignment.setChoice(entry, best.choices[index]));
}

function searchLocally(assignment, entries) {
  // A group may need several lines at once, which no single-line move would find.
  for (const [promotion, candidates] of assignment.candidates) {
    tryMove(assignment, candidates, promotion);
  }
  let previousSaving = -1;
  while (assignment.getSaving() > previousSaving) {
    previousSaving = assignment.getSaving();
    for (const entry of entries) {
      for (const choice of listChoices(entry)) tryMove(assignment, [entry], choice);
    }
  }
}

/** Gives `choice` to all of `entries`, and reverts unless the total saving grows. */
function tryMove(assignment, entries, choice) {
  const previousSaving = assignment.getSaving();
  const movedEntries = entries.filter((entry) => assignment.choices.get(entry) !== choice);
  const previousChoices = movedEntries.map((entry) => assignment.choices.get(entry));
  for (const entry of movedEntries) assignment.setChoice(entry, choice);
  if (assignment.getSaving() > previousSaving) return;
  movedEntries.forEach((entry, index) => assignment.setChoice(entry, previousChoices[index]));
}
