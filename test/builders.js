import { v4 as generateId } from "uuid";

import { multiplyAmount } from "../src/domain/money";

export const NOW = "2027-01-15T12:00:00.000Z";

export function buildProductPayload({ barcode = "725272730706", ...fields } = {}) {
  const variants = [{ id: generateId(), barcodes: [barcode] }];
  return { id: generateId(), name: "Tea", price: 250, variants, ...fields };
}

export function buildVariant(fields) {
  return { id: generateId(), attrs: {}, barcodes: [], price: null, isArchived: false, ...fields };
}

export function buildUnit(fields) {
  return {
    id: generateId(),
    secondaryUnit: "box",
    factor: 12,
    barcode: null,
    price: null,
    isArchived: false,
    ...fields,
  };
}

export function buildProduct({ barcode = "725272730706", ...fields } = {}) {
  return {
    ...buildProductPayload(),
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
    createdAt: NOW,
    variants: [buildVariant({ barcodes: [barcode] })],
    unitConversions: [],
    ...fields,
  };
}

export function buildStockLevel(product, qty, fields) {
  return { id: product.variants[0].id, qty, firstStockedAt: NOW, lastSoldAt: null, ...fields };
}

export function buildMember(fields) {
  const ledgers = { points: 0, balance: 0, bonusBalance: 0, lifetimeSpend: 0 };
  return {
    id: generateId(),
    name: "Mei Lin",
    phone: "+14155550110",
    birthday: null,
    createdAt: NOW,
    ...ledgers,
    ...fields,
  };
}

export function buildPromotion(fields) {
  return {
    id: generateId(),
    name: "",
    type: "buy_x_get_y",
    params: { buyQty: 2, freeQty: 1 },
    productIds: [],
    status: "active",
    startsAt: "2027-01-01T00:00:00.000Z",
    endsAt: "2027-02-01T00:00:00.000Z",
    isDaily: false,
    aiGenerated: false,
    ...fields,
  };
}

/** A sale of one line, paid with one tender. */
export function buildSalePayload(
  product,
  { qty = 1, discount = 0, method = "cash", ...fields } = {},
) {
  const amount = multiplyAmount(product.price, qty);
  const total = amount - discount;
  const line = {
    id: generateId(),
    productId: product.id,
    variantId: product.variants[0].id,
    name: product.name,
    qty,
    unit: product.mainUnit ?? "piece",
    factor: 1,
    weighed: product.weighed ?? false,
    listPrice: product.price,
    unitPrice: product.price,
    amount,
    promoId: null,
    lineDiscount: 0,
    netAmount: total,
    taxRate: 0,
    taxAmount: 0,
  };
  return {
    id: generateId(),
    number: "09-000001",
    memberId: null,
    lines: [line],
    payments: [{ id: generateId(), method, amount: total, chargeId: null, sourcePaymentId: null }],
    subtotal: amount,
    discount,
    savings: discount ? [{ kind: "manual", promoId: null, name: "", amount: discount }] : [],
    tax: 0,
    isTaxIncluded: true,
    total,
    cashRounding: 0,
    change: 0,
    pointsRedeemed: 0,
    approvedBy: null,
    ...fields,
  };
}

export function buildSale(product, options) {
  const sale = buildSalePayload(product, options);
  return {
    status: "completed",
    cashierId: null,
    pointsEarned: 0,
    exchangeRefundId: null,
    refundedCashRounding: 0,
    createdAt: NOW,
    ...sale,
    lines: sale.lines.map((line) => ({
      refundedQty: 0,
      refundedAmount: 0,
      restockedQty: 0,
      ...line,
    })),
    payments: sale.payments.map((payment) => ({ refundedAmount: 0, ...payment })),
  };
}
