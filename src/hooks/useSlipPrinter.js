import { printRefundSlip, printTopUpSlip } from "../state/receipts";
import { useRegisterAction } from "./useRegisterAction";

/**
 * Returns `printRefund({refund, sale})` and `printTopUp({topUp, member})`. Each queues its slip,
 * with the drawer pulse for cash, if a receipt printer is set up. Neither rejects.
 */
export function useSlipPrinter() {
  return {
    printRefund: useRegisterAction(printRefundSlip),
    printTopUp: useRegisterAction(printTopUpSlip),
  };
}
