const CATEGORY_DEFAULTS = { icon: "pricetag", color: "brand" };
const VARIANT_DEFAULTS = { attrs: {}, barcodes: [], price: null, isArchived: false };
const UNIT_DEFAULTS = { barcode: null, price: null, isArchived: false };
const PRODUCT_DEFAULTS = {
  nameInitials: "",
  categoryId: null,
  mainUnit: "piece",
  weighed: false,
  catalogRef: null,
  taxRate: 0,
  scaleItemCode: null,
  imageId: null,
  isFavorite: false,
  isArchived: false,
  variants: [],
  unitConversions: [],
};

export const productProjections = {
  "category.save": (draft, { payload }) =>
    draft.saveRecord("categories", payload, ["name"], CATEGORY_DEFAULTS),
  "category.delete": (draft, { payload }) => draft.removeRecord("categories", payload.id),
  "product.save": saveProduct,
  "product.quickAdd": saveProduct,
  "product.setInitialPrice": saveProduct,
};

function saveProduct(draft, { payload, occurredAt }) {
  // Records never hold cost, because every role on the register can read them.
  const { variants = [], unitConversions = [], cost, ...fields } = payload;
  const existingProduct = draft.getRecord("products", payload.id);
  // An edit can outlive its product, when the server has merged that into another one.
  if (!existingProduct && !("name" in fields && "price" in fields)) return;
  const product = existingProduct ?? { ...PRODUCT_DEFAULTS, createdAt: occurredAt };
  draft.putRecord("products", {
    ...product,
    ...fields,
    variants: mergeById(product.variants, variants, VARIANT_DEFAULTS),
    unitConversions: mergeById(product.unitConversions, unitConversions, UNIT_DEFAULTS),
  });
}

function mergeById(items, changes, defaults) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const change of changes) {
    itemsById.set(change.id, { ...defaults, ...itemsById.get(change.id), ...change });
  }
  return [...itemsById.values()];
}
