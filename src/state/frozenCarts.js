import { createCart } from "../domain/cart";
import { CART_KEY, changeCartById } from "./cart";
import { getOperationOutcome } from "./operations";

/**
 * Releases each frozen cart, current or held, once the server has answered for its sale.
 * The answer is read from saved state, so this also works after a restart.
 */
export function watchFrozenCarts(register) {
  function releaseAnsweredCarts() {
    const { cart, heldCarts } = register.cart.getState();
    for (const { id, pendingOperationId } of [cart, ...heldCarts]) {
      if (!pendingOperationId) continue;
      const { isPending, error } = getOperationOutcome(register, pendingOperationId);
      if (error) reopenCart(register, id, pendingOperationId, error);
      else if (!isPending) removeSoldCart(register, id);
    }
  }
  releaseAnsweredCarts();
  return register.data.subscribe(releaseAnsweredCarts);
}

function reopenCart(register, cartId, operationId, error) {
  const { showError } = register.app.notices.getState();
  changeCartById(register, cartId, (cart) => ({ ...cart, pendingOperationId: null }));
  showError(error);
  // A saved cart that is still frozen, with its rejection gone, would read as sold.
  const getValues = () => ({ [CART_KEY]: register.cart.getState() });
  register.engine.dismissRejection(operationId, getValues).catch(showError);
}

function removeSoldCart(register, cartId) {
  register.cart.setState(({ cart, heldCarts }) =>
    cart.id === cartId
      ? { cart: createCart(), completedSaleId: cartId }
      : { heldCarts: heldCarts.filter((heldCart) => heldCart.id !== cartId) },
  );
}
