import { createCart, insertLine, removeLine, updateLine } from "../domain/cart";
import { AppError } from "../domain/errors";
import { hasBeenSold } from "../domain/products";
import { enqueueOperation } from "./operations";
import { loadPersistentStore } from "./persistentStore";

export const CART_KEY = "cart";

export function loadCartStore(storage, onError) {
  // `completedSaleId` is the sale that the previous cart became.
  const initialState = { cart: createCart(), heldCarts: [], completedSaleId: null };
  return loadPersistentStore({ storage, key: CART_KEY, initialState, onError });
}

export function getCart(register) {
  return register.cart.getState().cart;
}

export function checkNotFrozen(cart) {
  if (cart.pendingOperationId) {
    throw new AppError("cart_frozen", `cart awaits operation id=${cart.pendingOperationId}`);
  }
}

/** Replaces the current cart with `change(cart)`. */
export function changeCart(register, change) {
  const cart = getCart(register);
  checkNotFrozen(cart);
  register.cart.setState({ cart: change(cart) });
}

export function setCartFields(register, fields) {
  changeCart(register, (cart) => ({ ...cart, ...fields }));
}

/** A null `memberId` removes the member. */
export function setCartMember(register, memberId) {
  const cart = getCart(register);
  if (cart.exchange?.sale.memberId || cart.tenders.some(({ method }) => method === "balance")) {
    throw new AppError("member_fixed", `cart holds money of memberId=${cart.memberId}`);
  }
  setCartFields(register, { memberId, pointsToRedeem: 0 });
}

export function updateCartLine(register, lineId, changes) {
  changeCart(register, (cart) => updateLine(cart, lineId, changes));
}

/** Returns the argument with which `restoreCartLine` undoes the removal. */
export function removeCartLine(register, lineId) {
  const { id: cartId, lines } = getCart(register);
  const index = lines.findIndex((line) => line.id === lineId);
  changeCart(register, (cart) => removeLine(cart, lineId));
  return { cartId, line: lines[index], index };
}

export function restoreCartLine(register, { cartId, line, index }) {
  changeCart(register, (cart) =>
    cart.id === cartId && line ? insertLine(cart, line, index) : cart,
  );
}

/** Applies `change` to the cart `cartId`, whether it is current or held by now. */
export function changeCartById(register, cartId, change) {
  const applyChange = (cart) => (cart.id === cartId ? change(cart) : cart);
  register.cart.setState(({ cart, heldCarts }) => ({
    cart: applyChange(cart),
    heldCarts: heldCarts.map(applyChange),
  }));
}

export function isCartInUse(cart) {
  return cart.lines.length > 0 || cart.tenders.length > 0 || cart.exchange !== null;
}

/** Makes `nextCart`, a new or held cart, the current one, and holds the cart in use. */
export function switchCart(register, nextCart = createCart()) {
  const { cart, heldCarts } = register.cart.getState();
  const otherCarts = heldCarts.filter((heldCart) => heldCart.id !== nextCart.id);
  if (isCartInUse(cart)) otherCarts.push({ ...cart, heldAt: register.engine.getTime() });
  register.cart.setState({ cart: nextCart, heldCarts: otherCarts });
}

/** Tells whether a price typed for `line` corrects the reference price of an unsold product. */
export function isInitialPrice(register, line) {
  const { products, stockLevels } = register.getRecords();
  const product = products.get(line.productId);
  return Boolean(product?.catalogRef) && line.factor === 1 && !hasBeenSold(product, stockLevels);
}

/** Makes the line's `unitPrice` the list price of what it sells, on the product and in the cart. */
export async function saveLinePrice(register, line) {
  const price = line.unitPrice;
  const product = register.getRecords().products.get(line.productId);
  if (isInitialPrice(register, line)) {
    await enqueueOperation(register, "product.setInitialPrice", { id: product.id, price });
  } else {
    const change = buildPriceChange(product, line, price);
    await enqueueOperation(register, "product.save", { id: product.id, ...change });
  }
  updateCartLine(register, line.id, { listPrice: price, unitPrice: price });
}

function buildPriceChange(product, line, price) {
  const unit = product.unitConversions.find(
    ({ factor, isArchived }) => factor === line.factor && !isArchived,
  );
  if (unit) return { unitConversions: [{ id: unit.id, price }] };
  const hasOwnPrice = product.variants.length > 1 || product.variants[0].price !== null;
  return hasOwnPrice ? { variants: [{ id: line.variantId, price }] } : { price };
}
