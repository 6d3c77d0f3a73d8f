import { useState } from "react";

import { MAX_AMOUNT } from "../../../domain/limits";
import { applyTender, getDueAmount } from "../../../domain/tenders";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";

/** The tender being entered. Until the cashier types, its amount is all that it can pay. */
export function useTenderEntry({ remainingAmount, availableBalance }) {
  const store = useStoreSettings();
  const { formatMoneyInput, parseMoneyInput } = useFormatters();
  // `isTyped` is false for a suggested amount, which the next key replaces instead of extending.
  const [entry, setEntry] = useState({ method: "cash", text: null, isTyped: false });
  const { method } = entry;

  const dueAmount = getDueAmount(method, Math.max(remainingAmount, 0), store);
  const maxAmount =
    { cash: MAX_AMOUNT, balance: Math.min(availableBalance, dueAmount) }[method] ?? dueAmount;
  const text = entry.text ?? formatMoneyInput(Math.min(dueAmount, maxAmount));
  const receivedAmount = parseMoneyInput(text);
  const isValid = receivedAmount !== null && receivedAmount <= maxAmount && remainingAmount >= 0;
  const typedAmount = entry.isTyped ? (receivedAmount ?? 0) : 0;

  function setAmount(amount, isTyped = false) {
    if (amount <= MAX_AMOUNT) setEntry({ method, text: formatMoneyInput(amount), isTyped });
  }

  return {
    method,
    text,
    dueAmount,
    maxAmount,
    isAboveMax: receivedAmount > maxAmount,
    tender: isValid
      ? { method, ...applyTender({ method, receivedAmount, remainingAmount, store }) }
      : null,
    setAmount,
    setMethod: (nextMethod) => setEntry({ method: nextMethod, text: null, isTyped: false }),
    setText: (nextText) => setEntry({ method, text: nextText, isTyped: true }),
    appendDigits: (digits) => setAmount(Number(`${typedAmount}${digits}`), true),
    deleteDigit: () => setAmount(Math.floor(typedAmount / 10), true),
  };
}
