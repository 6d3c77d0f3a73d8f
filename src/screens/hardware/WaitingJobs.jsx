import { useTranslation } from "react-i18next";

import Button from "../../components/atoms/Button/Button";
import Card from "../../components/atoms/Card/Card";
import IconButton from "../../components/atoms/IconButton/IconButton";
import ListRow from "../../components/molecules/ListRow/ListRow";
import Section from "../../components/molecules/Section/Section";
import { useNotices } from "../../hooks/useApp";
import { useFormatters } from "../../hooks/useFormatters";
import { usePrinterStatus } from "../../hooks/useHardware";
import { useRegister } from "../../hooks/useRegister";
import { removePrintJobs } from "../../state/printQueue";
import PrinterProblem from "./PrinterProblem";

/** The queue of the printer `kind`. */
export default function WaitingJobs({ kind }) {
  const { t } = useTranslation();
  const register = useRegister();
  const { requestConfirmation } = useNotices();
  const { formatDateTime } = useFormatters();
  const { jobs, status } = usePrinterStatus(kind);
  if (jobs.length === 0) return null;

  async function discardJobs(selectedJobs) {
    const isConfirmed = await requestConfirmation({
      title: t("printing.discardTitle", { count: selectedJobs.length }),
      message: t(`printing.discardMessage.${kind}`),
      confirmLabel: t("printing.discard"),
      isDestructive: true,
    });
    const ids = selectedJobs.map((job) => job.id);
    if (isConfirmed) removePrintJobs(register, ids);
  }

  const renderJob = (job, index) => (
    <ListRow
      key={job.id}
      title={job.title}
      subtitle={formatDateTime(job.createdAt)}
      icon={index === 0 && status === "printing" ? "print-outline" : "time-outline"}
      tone={status === "printing" ? "info" : "warning"}
      trailing={
        <IconButton
          icon="trash-outline"
          color="error"
          label={t("printing.discardJob", { title: job.title })}
          onPress={() => discardJobs([job])}
        />
      }
    />
  );

  return (
    <Section title={t(`printing.queue.${kind}`)}>
      <PrinterProblem kind={kind} />
      <Card isList>{jobs.map(renderJob)}</Card>
      {jobs.length > 1 && (
        <Button
          isCompact
          variant="plain"
          label={t("printing.discardAll")}
          onPress={() => discardJobs(jobs)}
        />
      )}
    </Section>
  );
}
