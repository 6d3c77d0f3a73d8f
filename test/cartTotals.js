import { getCart } from "../src/state/cart";
import { priceCart } from "../src/state/cartTotals";

export function getTotals(register) {
  const cart = getCart(register);
  const { members, memberLevels, promotions } = register.getRecords();
  const member = members.get(cart.memberId);
  return priceCart({
    cart,
    store: register.getStore(),
    member,
    memberLevels,
    promotions,
    now: register.engine.getTime(),
  });
}
