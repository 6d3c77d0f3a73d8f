import { v4 as generateId } from "uuid";

import { createCart } from "../../src/domain/cart";
import { calculateRefund, getRefundableQty } from "../../src/domain/refunds";
import { applyTender, getDueAmount } from "../../src/domain/tenders";
import { getCart, setCartFields, switchCart } from "../../src/state/cart";
import { completeSale } from "../../src/state/completeSale";
import { enqueueOperation, submitOperation } from "../../src/state/operations";
import { issueRefund } from "../../src/state/refunds";
import { addSelection, quickAddProduct } from "../../src/state/scanning";
import { recordTopUp } from "../../src/state/topUps";
import { getTotals } from "../cartTotals";

// Small ranges make two registers create the same barcode or phone.
const BARCODE_COUNT = 150;
const PHONE_COUNT = 80;
const RECENT_COUNT = 30;

// Each action takes `{register, random, journal}`. `journal` records what the cashier was told.

const listRecords = (register, name) => [...register.getRecords()[name].values()];

function startEmptyCart(register) {
  if (getCart(register).pendingOperationId) switchCart(register);
  else register.cart.setState({ cart: createCart() });
}

async function sellProducts({ register, random, journal }) {
  startEmptyCart(register);
  for (let count = random.drawInteger(1, 4); count > 0; count -= 1) {
    const barcode = `B${random.drawInteger(1, BARCODE_COUNT)}`;
    const match = register.findByBarcode(barcode);
    if (match) addSelection(register, { ...match, qty: random.drawInteger(1, 3) });
    else
      await quickAddProduct(register, {
        barcode,
        name: barcode,
        price: random.drawInteger(50, 999),
      });
  }
  const member = random.drawChance(0.5) ? random.drawItem(listRecords(register, "members")) : null;
  setCartFields(register, {
    memberId: member?.id ?? null,
    pointsToRedeem: random.drawChance(0.1) ? 50 : 0,
    manualDiscount: { percent: random.drawInteger(0, 7), reason: "" },
  });
  const totals = getTotals(register);
  const { remainingAmount } = totals;
  const store = register.getStore();
  const method = random.drawItem([
    "cash",
    "card",
    member?.balance >= remainingAmount ? "balance" : "cash",
  ]);
  const receivedAmount = getDueAmount(method, remainingAmount, store);
  journal.attemptedTotals.set(totals.cart.id, totals.total);
  await completeSale(register, totals, {
    method,
    ...applyTender({ method, receivedAmount, remainingAmount, store }),
  });
}

async function refundUnit({ register, random, journal }) {
  await register.engine.loadHistory();
  const sale = random.drawItem(listRecords(register, "sales").slice(-RECENT_COUNT));
  const line = sale?.lines.find((saleLine) => getRefundableQty(saleLine) > 0);
  if (!line) return;
  const returns = [{ saleLineId: line.id, qty: 1, isRestocked: random.drawChance(0.8) }];
  const refund = {
    id: generateId(),
    ...calculateRefund({ sale, returns, hasMember: true, store: register.getStore() }),
  };
  await issueRefund(register, refund);
  journal.refundIds.add(refund.id);
}

async function voidRefund({ register, random }) {
  const refund = random.drawItem(listRecords(register, "refunds").slice(-RECENT_COUNT));
  if (refund?.status === "active")
    await submitOperation(register, "refund.void", { id: refund.id });
}

async function topUpMember({ register, random, journal }) {
  const phone = `+1415555${1000 + random.drawInteger(1, PHONE_COUNT)}`;
  const member = listRecords(register, "members").find((record) => record.phone === phone);
  const memberId = member?.id ?? generateId();
  if (!member)
    await enqueueOperation(register, "member.save", { id: memberId, name: "Member", phone });
  const topUp = {
    id: generateId(),
    memberId,
    amount: random.drawInteger(500, 5000),
    bonus: 50,
    method: "cash",
  };
  await recordTopUp(register, topUp);
  journal.topUpIds.add(topUp.id);
}

async function countStock({ register, random }) {
  const product = random.drawItem(listRecords(register, "products"));
  if (!product) return;
  const lines = [{ variantId: product.variants[0].id, qty: random.drawInteger(0, 99) }];
  await enqueueOperation(register, "stock.count", { lines });
}

async function editProduct({ register, random }) {
  const product = random.drawItem(listRecords(register, "products"));
  const value = random.drawInteger(50, 999);
  const change = random.drawItem([{ price: value }, { name: `Product ${value}` }]);
  if (product) await enqueueOperation(register, "product.save", { id: product.id, ...change });
}

const CASHIER_ACTIONS = [
  ...Array(12).fill(sellProducts),
  refundUnit,
  refundUnit,
  topUpMember,
  topUpMember,
];

export const ACTIONS_BY_ROLE = {
  cashier: CASHIER_ACTIONS,
  owner: [...CASHIER_ACTIONS, voidRefund, countStock, editProduct],
};
