import { v4 as generateId } from "uuid";

import { createCart } from "../domain/cart";
import { AppError } from "../domain/errors";
import { MAX_NAME_LENGTH, MAX_PAYMENTS } from "../domain/limits";
import { CART_KEY, changeCart, changeCartById, checkNotFrozen, getCart } from "./cart";
import { pollCharge, startCharge } from "./charges";
import { requireOnline } from "./operations";

// Leaves room for the final tender and for exchange credit.
const MAX_PARTIAL_TENDERS = MAX_PAYMENTS / 2 - 1;

/** Records a part payment on the current cart and returns it. */
export function addTender(register, { method, amount, status = "paid" }) {
  if (getCart(register).tenders.length >= MAX_PARTIAL_TENDERS) {
    throw new AppError("too_many_payments", `tenderCount exceeds ${MAX_PARTIAL_TENDERS}`);
  }
  const tender = { id: generateId(), method, amount, status };
  changeCart(register, (cart) => ({ ...cart, tenders: [...cart.tenders, tender] }));
  return tender;
}

/** Charges a payment code. The attempt is saved first, so that a restart can look it up. */
export async function chargeCode(register, amount, code) {
  requireOnline(register);
  const cartId = getCart(register).id;
  const tender = addTender(register, { method: "code", amount, status: "pending" });
  const { storage } = register;
  let status;
  try {
    await storage.runExclusive(() => storage.writeValues({ [CART_KEY]: register.cart.getState() }));
    status = await startCharge(register.services, tender, code.slice(0, MAX_NAME_LENGTH));
  } catch (error) {
    dropTender(register, cartId, tender);
    throw error;
  }
  applyChargeStatus(register, cartId, tender, status);
}

export async function refreshTender(register, cartId, tender) {
  applyChargeStatus(register, cartId, tender, await pollCharge(register.services, tender.id));
}

/** Removes `tender`. The server reverses or refunds a code payment, and retries until it has. */
export async function cancelTender(register, cart, tender) {
  checkNotFrozen(cart);
  if (tender.method === "code") await register.services.payments.cancel(tender.id);
  dropTender(register, cart.id, tender);
}

/** Discards the current or a held `cart`, after returning its code payments. */
export async function discardCart(register, cart) {
  checkNotFrozen(cart);
  for (const tender of cart.tenders) await cancelTender(register, cart, tender);
  register.cart.setState((state) => ({
    cart: state.cart.id === cart.id ? createCart() : state.cart,
    heldCarts: state.heldCarts.filter((heldCart) => heldCart.id !== cart.id),
  }));
}

function applyChargeStatus(register, cartId, tender, status) {
  if (status === "failed") {
    dropTender(register, cartId, tender);
    throw new AppError("charge_failed", `charge id=${tender.id} failed`);
  }
  if (status === "pending") return;
  const markPaid = (other) => (other.id === tender.id ? { ...other, status } : other);
  changeCartById(register, cartId, (cart) => ({ ...cart, tenders: cart.tenders.map(markPaid) }));
}

function dropTender(register, cartId, tender) {
  changeCartById(register, cartId, (cart) => ({
    ...cart,
    tenders: cart.tenders.filter(({ id }) => id !== tender.id),
  }));
}
