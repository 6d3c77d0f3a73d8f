/** Starter product categories: key -> Ionicons name and theme tone. */
export const STARTER_CATEGORIES = {
  drinks: { icon: "water", color: "info" },
  snacks: { icon: "ice-cream", color: "error" },
  pantry: { icon: "basket", color: "brand" },
  dairy: { icon: "egg", color: "error" },
  fruit: { icon: "nutrition", color: "success" },
  vegetables: { icon: "leaf", color: "success" },
  meat: { icon: "restaurant", color: "error" },
  seafood: { icon: "fish", color: "info" },
  frozen: { icon: "snow", color: "info" },
  bread: { icon: "pizza", color: "warning" },
  sweets: { icon: "heart", color: "error" },
  teaAndCoffee: { icon: "cafe", color: "warning" },
  wine: { icon: "wine", color: "error" },
  beer: { icon: "beer", color: "warning" },
  household: { icon: "home", color: "info" },
  tops: { icon: "shirt", color: "brand" },
  bottoms: { icon: "body", color: "info" },
  shoes: { icon: "footsteps", color: "warning" },
  bags: { icon: "bag-handle", color: "error" },
  accessories: { icon: "watch", color: "success" },
  jewelry: { icon: "diamond", color: "info" },
  eyewear: { icon: "glasses", color: "brand" },
  skinCare: { icon: "sparkles", color: "error" },
  makeup: { icon: "color-palette", color: "warning" },
  health: { icon: "medkit", color: "success" },
  baby: { icon: "happy", color: "warning" },
  toys: { icon: "game-controller", color: "brand" },
  books: { icon: "book", color: "brand" },
  stationery: { icon: "pencil", color: "warning" },
  gifts: { icon: "gift", color: "error" },
  flowers: { icon: "flower", color: "error" },
  plants: { icon: "leaf", color: "success" },
  petFood: { icon: "paw", color: "warning" },
  tools: { icon: "hammer", color: "warning" },
  parts: { icon: "cog", color: "info" },
  electronics: { icon: "phone-portrait", color: "brand" },
  sports: { icon: "basketball", color: "warning" },
  kitchen: { icon: "restaurant", color: "success" },
  crafts: { icon: "cut", color: "error" },
};

const GROCERY_UNITS = ["piece", "bottle", "can", "pack", "bag", "box"];
const FRESH_UNITS = ["piece", "bunch", "bag", "box"];
const DRINK_UNITS = ["bottle", "can", "pack", "case"];
const APPAREL_UNITS = ["piece", "pair", "set"];
const PACKAGED_UNITS = ["pack", "bag", "jar", "box"];
const CARE_UNITS = ["piece", "bottle", "jar", "box"];
const GENERAL_UNITS = ["piece", "set", "pack", "box"];

/** Retail niches, each with its starter categories and its usual units, the default first. */
export const NICHES = {
  supermarket: {
    categories: ["pantry", "drinks", "snacks", "dairy", "fruit", "vegetables", "household"],
    units: GROCERY_UNITS,
  },
  convenience: { categories: ["drinks", "snacks", "pantry", "household"], units: GROCERY_UNITS },
  greengrocer: { categories: ["fruit", "vegetables", "pantry"], units: FRESH_UNITS },
  fruit: { categories: ["fruit", "drinks", "gifts"], units: FRESH_UNITS },
  butcher: { categories: ["meat", "frozen", "pantry"], units: PACKAGED_UNITS },
  seafood: { categories: ["seafood", "frozen", "pantry"], units: PACKAGED_UNITS },
  bakery: { categories: ["bread", "sweets", "drinks"], units: ["piece", "bag", "box"] },
  deli: { categories: ["meat", "dairy", "bread", "pantry"], units: PACKAGED_UNITS },
  snacks: { categories: ["snacks", "sweets", "drinks"], units: PACKAGED_UNITS },
  frozen: { categories: ["frozen", "meat", "seafood"], units: PACKAGED_UNITS },
  tea: { categories: ["teaAndCoffee", "kitchen", "gifts"], units: PACKAGED_UNITS },
  liquor: { categories: ["wine", "beer", "drinks", "snacks"], units: DRINK_UNITS },
  healthFood: { categories: ["pantry", "health", "snacks"], units: PACKAGED_UNITS },
  clothing: { categories: ["tops", "bottoms", "accessories"], units: APPAREL_UNITS },
  childrenswear: { categories: ["tops", "bottoms", "shoes", "baby"], units: APPAREL_UNITS },
  shoes: { categories: ["shoes", "accessories"], units: ["pair", "piece"] },
  bags: { categories: ["bags", "accessories"], units: APPAREL_UNITS },
  jewelry: { categories: ["jewelry", "accessories", "gifts"], units: APPAREL_UNITS },
  optical: { categories: ["eyewear", "accessories"], units: ["pair", "piece", "box"] },
  beauty: { categories: ["skinCare", "makeup", "accessories"], units: CARE_UNITS },
  pharmacy: { categories: ["health", "skinCare", "baby"], units: CARE_UNITS },
  baby: { categories: ["baby", "toys", "tops"], units: CARE_UNITS },
  toys: { categories: ["toys", "books", "gifts"], units: GENERAL_UNITS },
  books: { categories: ["books", "stationery", "gifts"], units: GENERAL_UNITS },
  stationery: { categories: ["stationery", "crafts", "books"], units: GENERAL_UNITS },
  gifts: { categories: ["gifts", "stationery", "toys"], units: GENERAL_UNITS },
  florist: { categories: ["flowers", "plants", "gifts"], units: ["bunch", "piece", "pot"] },
  garden: { categories: ["plants", "flowers", "tools"], units: ["piece", "pot", "bag"] },
  pets: { categories: ["petFood", "toys", "health"], units: ["piece", "bag", "can"] },
  hardware: { categories: ["tools", "parts", "household"], units: ["piece", "roll", "set", "box"] },
  homeware: { categories: ["kitchen", "household", "gifts"], units: GENERAL_UNITS },
  electronics: { categories: ["electronics", "accessories", "parts"], units: GENERAL_UNITS },
  sports: { categories: ["sports", "tops", "shoes"], units: APPAREL_UNITS },
  autoParts: { categories: ["parts", "tools", "accessories"], units: GENERAL_UNITS },
  crafts: { categories: ["crafts", "tools", "stationery"], units: ["piece", "roll", "pack"] },
  general: { categories: ["household", "snacks", "gifts"], units: GENERAL_UNITS },
};

export function listNicheUnits(niche) {
  return (NICHES[niche] ?? NICHES.general).units;
}
