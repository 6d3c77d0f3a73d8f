import { v4 as generateId } from "uuid";

import { createCart } from "../domain/cart";
import { AppError } from "../domain/errors";
import { memoizeByRecord } from "../domain/memoize";
import { needsServer } from "../domain/tenders";
import { createTaskQueue } from "../storage/taskQueue";
import { CART_KEY, checkNotFrozen, getCart } from "./cart";
import { enqueueOperations, requireOnline } from "./operations";
import { prepareSaleJob } from "./receipts";
import { buildSaleOperation } from "./saleOperation";
import { selectIsOnline } from "./selectors";

export const SALE_COUNTER_KEY = "saleCounter";

const getCompletionQueue = memoizeByRecord(createTaskQueue);

/**
 * Turns the current cart into a sale at `totals`, the prices on screen. `finalTender` is
 * `{method, amount, change, cashRounding}`, or null when the cart's tenders already cover it.
 *
 * The operation, the sale counter, the next cart and the print job are saved in one transaction.
 * A sale that needs the server's consent freezes the cart until `watchFrozenCarts` has the answer.
 */
export function completeSale(register, totals, finalTender = null) {
  const runCompletion = getCompletionQueue(register);
  return runCompletion(async () => {
    // A second call for the same cart finds it replaced by the first.
    if (getCart(register) === totals.cart) await saveSale(register, totals, finalTender);
  });
}

async function saveSale(register, totals, finalTender) {
  const { cart } = totals;
  checkNotFrozen(cart);
  if ((finalTender?.amount ?? 0) !== totals.remainingAmount) {
    const message = `amount=${finalTender?.amount} differs from remaining=${totals.remainingAmount}`;
    throw new AppError("amount_mismatch", message);
  }
  const counter = ((await register.storage.readValue(SALE_COUNTER_KEY)) ?? 0) + 1;
  const number = formatSaleNumber(register.getSession().registerNumber, counter);
  const store = register.getStore();
  const { type, payload, sale } = buildSaleOperation({ cart, totals, finalTender, number, store });
  const operation = { id: generateId(), type, payload, isDirect: isDirect(register, cart, sale) };
  if (operation.isDirect) requireOnline(register);

  const cartChange = operation.isDirect
    ? { cart: { ...cart, pendingOperationId: operation.id } }
    : { cart: createCart(), completedSaleId: sale.id };
  const printJob = prepareSaleJob(register, sale.id, operation.id);
  await enqueueOperations(register, [operation], {
    values: {
      [SALE_COUNTER_KEY]: counter,
      [CART_KEY]: { ...register.cart.getState(), ...cartChange },
      ...printJob?.values,
    },
    onSaved() {
      printJob?.onSaved();
      register.cart.setState(cartChange);
    },
  });
}

function isDirect(register, cart, sale) {
  if (needsServer(sale.payments) || sale.pointsRedeemed > 0) return true;
  if (!cart.exchange) return false;
  // While online, the server checks that no other register has refunded the same goods.
  return needsServer(cart.exchange.refund.payments) || selectIsOnline(register.status.getState());
}

function formatSaleNumber(registerNumber, counter) {
  return `${String(registerNumber).padStart(2, "0")}-${String(counter).padStart(6, "0")}`;
}
