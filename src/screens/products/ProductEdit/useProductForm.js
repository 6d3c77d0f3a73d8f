import { Big } from "big.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import { listNicheUnits } from "../../../domain/niches";
import { shiftDecimal } from "../../../domain/numberInput";
import { getCountedStock, listActiveVariants } from "../../../domain/products";
import { createProductSchema } from "../../../domain/productSchema";
import { listActiveUnits } from "../../../domain/units";
import {
  addTypedOptions,
  createVariantDraft,
  hasOptions,
  MAX_VARIANTS,
} from "../../../domain/variantMatrix";
import { useNotices, useServices } from "../../../hooks/useApp";
import { useAppForm } from "../../../hooks/useAppForm";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useRegister, useStoreSettings } from "../../../hooks/useRegister";
import { useServerQuery } from "../../../hooks/useServerQuery";
import { saveProductForm } from "../../../state/products";

// In minor units. An average cost is saved with more places, which stay unless the field is edited.
const SHOWN_COST_PLACES = 2;
const EMPTY_OPTION_TEXTS = { size: "", color: "" };

/** Edits `product`, or with none creates a product whose barcode starts as `barcode`. */
export function useProductForm(product, barcode) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useNotices();
  const register = useRegister();
  const formatters = useFormatters();
  const [original] = useState(product);
  const [defaultValues] = useState(() =>
    buildDefaultValues(register, formatters, product, barcode),
  );
  const schemaContext = {
    productId: defaultValues.id,
    currencyDecimals: useStoreSettings().currencyDecimals,
    products: useCollection("products"),
    findByBarcode: register.findByBarcode,
  };

  const costQuery = useServerQuery({
    queryKey: ["productCost", defaultValues.id],
    queryFn: async () => (await api.products.listCosts([defaultValues.id]))[0]?.cost ?? null,
    isEnabled: Boolean(original),
  });
  const exactCost = costQuery.data ?? null;
  const savedCost = exactCost && Big(exactCost).round(SHOWN_COST_PLACES).toNumber();

  const form = useAppForm({
    schema: createProductSchema(schemaContext),
    defaultValues,
    async onSubmit({ optionTexts, ...values }, navigate) {
      // Without options the form shows one price, which the only variant must not override.
      if (!hasOptions(values.variants)) values.variants[0].price = null;
      await saveProductForm(register, original && { ...original, cost: savedCost }, values);
      showToast(t("common.saved"));
      leaveScreen(navigate);
    },
  });
  const leaveScreen = useDiscardGuard(form.isDirty);

  const { resetField } = form;
  const costText = formatters.formatMoneyInput(savedCost);
  useEffect(() => resetField("cost", { defaultValue: costText }), [resetField, costText]);

  /** Returns false, and changes nothing, if there are too many `drafts`. */
  function changeVariants(drafts) {
    const isWithinLimit = drafts.length <= MAX_VARIANTS;
    if (isWithinLimit) form.changeValue("variants", drafts);
    else showToast(t("products.tooManyVariants", { limit: MAX_VARIANTS }), { tone: "error" });
    return isWithinLimit;
  }

  /** Turns the text in the size and colour fields into variants. Returns false if it cannot. */
  function commitTypedOptions() {
    const { variants, optionTexts } = form.getValues();
    if (!changeVariants(addTypedOptions(variants, optionTexts))) return false;
    form.changeValue("optionTexts", EMPTY_OPTION_TEXTS);
    return true;
  }

  /** `navigate` leaves the screen after the save; the default goes back. */
  function saveProduct(navigate) {
    // On a phone, pressing a button does not blur the field that is being typed in.
    if (commitTypedOptions()) form.submitForm(navigate);
  }

  return {
    ...form,
    schemaContext,
    costQuery: original && costQuery,
    changeVariants,
    commitTypedOptions,
    saveProduct,
    leaveScreen,
  };
}

function buildDefaultValues(register, formatters, product, barcode) {
  const { formatMoneyInput, formatDecimalInput } = formatters;
  const { stockLevels, categories } = register.getRecords();
  const variants = (product ? listActiveVariants(product) : []).map((variant) => {
    const stock = formatDecimalInput(getCountedStock([variant], stockLevels));
    return {
      id: variant.id,
      attrs: variant.attrs,
      barcodes: variant.barcodes.length > 0 ? variant.barcodes : [""],
      price: formatMoneyInput(variant.price),
      stock,
      initialStock: stock,
    };
  });
  if (variants.length === 0) variants.push(createVariantDraft({}, barcode));

  return {
    id: product?.id ?? generateId(),
    name: product?.name ?? "",
    imageId: product?.imageId ?? null,
    categoryId: categories.get(product?.categoryId)?.id ?? null,
    price: (!hasOptions(variants) && variants[0].price) || formatMoneyInput(product?.price),
    cost: "",
    taxPct: product?.taxRate ? formatDecimalInput(shiftDecimal(product.taxRate, 2)) : "",
    weighed: product?.weighed ?? false,
    scaleItemCode: product?.scaleItemCode ?? "",
    isFavorite: product?.isFavorite ?? false,
    mainUnit: product?.mainUnit ?? listNicheUnits(register.getStore().category)[0],
    variants,
    optionTexts: EMPTY_OPTION_TEXTS,
    // `useFieldArray` reserves the name `id`.
    units: (product ? listActiveUnits(product) : []).map((unit) => ({
      unitId: unit.id,
      secondaryUnit: unit.secondaryUnit,
      factor: String(unit.factor),
      price: formatMoneyInput(unit.price),
      barcode: unit.barcode ?? "",
    })),
  };
}
