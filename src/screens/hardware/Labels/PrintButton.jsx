import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import { sumAmounts } from "../../../domain/money";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister } from "../../../hooks/useRegister";
import { printLabels, printLabelSheet } from "../../../state/labels";

/** Prints the labels of `items`. `onQueued` runs once the label printer's queue holds them. */
export default function PrintButton({ items, isSheet, onQueued }) {
  const { t } = useTranslation();
  const register = useRegister();
  const formatters = useFormatters();
  const { showToast } = useNotices();
  const count = sumAmounts(items, (item) => item.copies);

  const [handlePrint, isPrinting] = useAction(async () => {
    const job = { title: t("labels.count", { count }), items, formatters };
    if (isSheet) {
      await printLabelSheet(register, job);
    } else {
      printLabels(register, job);
      showToast(t("labels.queued", { count }));
      onQueued();
    }
  });

  return (
    <Button
      icon="print-outline"
      label={count > 0 ? t("labels.print", { count }) : t("printing.print")}
      isDisabled={count === 0}
      isBusy={isPrinting}
      onPress={handlePrint}
    />
  );
}
