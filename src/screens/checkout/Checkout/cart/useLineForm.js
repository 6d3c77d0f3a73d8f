import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { listUnitChoices } from "../../../../domain/cart";
import { createAmountField, createQuantityField } from "../../../../domain/formFields";
import { useNotices } from "../../../../hooks/useApp";
import { useAppForm } from "../../../../hooks/useAppForm";
import { useFormatters } from "../../../../hooks/useFormatters";
import {
  usePermission,
  useRecord,
  useRegister,
  useStoreSettings,
} from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { isInitialPrice, saveLinePrice, updateCartLine } from "../../../../state/cart";

export function useLineForm(line, onSaved) {
  const { t } = useTranslation();
  const register = useRegister();
  const { showToast } = useNotices();
  const { currencyDecimals } = useStoreSettings();
  const { formatMoneyInput, formatDecimalInput } = useFormatters();
  const isOwner = usePermission("manageStore");
  const product = useRecord("products", line.productId);
  const keepPrice = useRegisterAction(saveLinePrice);
  const unitChoices = product ? listUnitChoices(product, line.variantId) : [];
  const { unit, factor, weighed, listPrice } = line;
  const [unitChoice, setUnitChoice] = useState({ unit, factor, weighed, listPrice });

  const form = useAppForm({
    schema: object({
      qty: createQuantityField({ weighed: unitChoice.weighed }),
      unitPrice: createAmountField(currencyDecimals),
    }),
    defaultValues: {
      qty: formatDecimalInput(line.qty),
      unitPrice: formatMoneyInput(line.unitPrice),
    },
    async onSubmit({ qty, unitPrice }) {
      // A custom amount has no list price to deviate from.
      const changes = {
        ...unitChoice,
        qty,
        unitPrice,
        ...(!line.productId && { listPrice: unitPrice }),
      };
      updateCartLine(register, line.id, changes);
      onSaved();
      if (!product || unitPrice === changes.listPrice || unitPrice === line.unitPrice) return;
      const changedLine = { ...line, ...changes };
      if (isInitialPrice(register, changedLine)) {
        await keepPrice(changedLine);
      } else if (isOwner) {
        const action = { label: t("checkout.keepPrice"), onPress: () => keepPrice(changedLine) };
        showToast(t("checkout.priceChanged"), { tone: "info", action });
      }
    },
  });

  function selectUnit(selectedFactor) {
    const choice = unitChoices.find((option) => option.factor === selectedFactor);
    setUnitChoice(choice);
    form.setValue("unitPrice", formatMoneyInput(choice.listPrice));
  }

  return { form, unitChoices, unitChoice, selectUnit };
}
