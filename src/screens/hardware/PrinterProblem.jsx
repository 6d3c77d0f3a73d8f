import { useTranslation } from "react-i18next";

import { usePrinterStatus } from "../../hooks/useHardware";
import { useRegister } from "../../hooks/useRegister";
import { retryPrinting } from "../../state/printQueue";
import DeviceProblem from "./DeviceProblem";

/** Shows why the jobs of the printer `kind` are waiting, if they are. */
export default function PrinterProblem({ kind }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { error, jobs } = usePrinterStatus(kind);
  if (!error) return null;
  return (
    <DeviceProblem
      error={error}
      summary={t("printing.waitingCount", { count: jobs.length })}
      onRetry={() => retryPrinting(register, kind)}
    />
  );
}
