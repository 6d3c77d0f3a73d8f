import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import SummaryRow from "../../../components/molecules/SummaryRow/SummaryRow";
import { sumAmounts } from "../../../domain/money";
import { getIntakeLineAmount } from "../../../domain/stock/intakeLines";
import { buildIntakePayload, listUncountedVariants } from "../../../domain/stock/intakes";
import { useAction } from "../../../hooks/useAction";
import { useNotices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useRegister } from "../../../hooks/useRegister";
import { enqueueOperation } from "../../../state/operations";
import ShelfCountSheet from "./ShelfCountSheet";

/** Compares the lines with the note's total, and confirms the draft once no line has a problem. */
export default function IntakeFooter({ draft, noteTotal, problemLines, onOpenLine, onConfirm }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { hideToast } = useNotices();
  const { formatMoney } = useFormatters();
  const stockLevels = useCollection("stockLevels");
  const [isShelfSheetOpen, setIsShelfSheetOpen] = useState(false);
  const total = sumAmounts(draft.lines, getIntakeLineAmount);
  const uncountedVariants = listUncountedVariants(draft.lines, stockLevels).filter(
    (entry) => !entry.isNewProduct,
  );

  async function confirmIntake(shelfQuantities) {
    await enqueueOperation(
      register,
      "intake.confirm",
      buildIntakePayload(draft, stockLevels, shelfQuantities),
    );
    // An Undo that is still showing would bring the confirmed draft back.
    hideToast();
    onConfirm();
  }
  const [handleConfirm, isConfirming] = useAction(() =>
    uncountedVariants.length > 0 ? setIsShelfSheetOpen(true) : confirmIntake(),
  );

  return (
    <FooterBar>
      {Boolean(noteTotal) && (
        <Stack gap="none">
          <SummaryRow
            variant="caption"
            color="secondary"
            label={t("intakes.noteTotal")}
            value={formatMoney(noteTotal)}
          />
          {noteTotal !== total && (
            <SummaryRow
              variant="label"
              color="warning"
              label={t("intakes.linesDiffer")}
              value={formatMoney(total)}
            />
          )}
        </Stack>
      )}
      {problemLines.length > 0 ? (
        <Button
          label={t("intakes.checkLines", { count: problemLines.length })}
          onPress={() => onOpenLine(problemLines[0])}
        />
      ) : (
        <Button
          label={t("intakes.confirm")}
          value={total > 0 ? formatMoney(total) : undefined}
          isDisabled={draft.lines.length === 0}
          isBusy={isConfirming}
          onPress={handleConfirm}
        />
      )}
      {isShelfSheetOpen && (
        <ShelfCountSheet
          variants={uncountedVariants}
          onSubmit={confirmIntake}
          onClose={() => setIsShelfSheetOpen(false)}
        />
      )}
    </FooterBar>
  );
}
