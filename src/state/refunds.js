import { createCart } from "../domain/cart";
import { AppError } from "../domain/errors";
import { needsServer } from "../domain/tenders";
import { switchCart } from "./cart";
import { enqueueOperation, submitOperation } from "./operations";
import { selectIsOnline } from "./selectors";

/** Tells whether this device may hand over `refund` without the server's consent. */
export function canRefundOffline(register, refund) {
  return register.getRecords().sales.has(refund.saleId) && !needsServer(refund.payments);
}

/** While online, the server first checks that no other register has refunded the same goods. */
export async function issueRefund(register, refund) {
  checkNoOpenRefund(register, refund.saleId);
  const isOffline = !selectIsOnline(register.status.getState());
  const saveOperation =
    isOffline && canRefundOffline(register, refund) ? enqueueOperation : submitOperation;
  await saveOperation(register, "refund.create", refund);
}

/** Opens a cart that holds `refund` as credit. Nothing is recorded until that cart is paid. */
export function startExchange(register, sale, refund) {
  checkNoOpenRefund(register, sale.id);
  switchCart(register, { ...createCart(), memberId: sale.memberId, exchange: { sale, refund } });
}

/** An unconfirmed refund or an unpaid exchange is not in the sale's refunded totals yet. */
function checkNoOpenRefund(register, saleId) {
  const isUnconfirmed = ({ isDirect, payload }) =>
    isDirect && (payload.refund ?? payload).saleId === saleId;
  if (register.data.getState().outbox.some(isUnconfirmed)) {
    throw new AppError("awaiting_confirmation", `a refund of saleId=${saleId} has no result yet`);
  }
  const { cart, heldCarts } = register.cart.getState();
  if ([cart, ...heldCarts].some(({ exchange }) => exchange?.sale.id === saleId)) {
    throw new AppError("exchange_open", `a cart holds an exchange of saleId=${saleId}`);
  }
}
