import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Stack from "../../../components/atoms/Stack/Stack";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import SwipeToRemove from "../../../components/molecules/SwipeToRemove/SwipeToRemove";
import { createIntakeLine, findLineProblem } from "../../../domain/stock/intakeLines";
import { useConfirmedAction } from "../../../hooks/useConfirmedAction";
import { useCollection } from "../../../hooks/useRegister";
import ReadableColumn from "../parts/ReadableColumn";
import ScanBar from "../parts/ScanBar";
import { useUnitCosts } from "../parts/useUnitCosts";
import { useStyles } from "../styles";
import SupplierField from "../Suppliers/SupplierField";
import IntakeFooter from "./IntakeFooter";
import IntakeLineRow from "./IntakeLineRow";
import LineSheets from "./LineSheets";
import NotePages from "./NotePages";
import NoteSummary from "./NoteSummary";
import ProblemCard from "./ProblemCard";
import { useIntakeLines } from "./useIntakeLines";

/** Edits and confirms an intake draft. `note` is the recognised intake that it came from, if any. */
export default function IntakeEditor({
  draft,
  changeDraft,
  clearDraft,
  note,
  onConfirm,
  onDiscard,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const products = useCollection("products");
  const costs = useUnitCosts(draft.lines);
  const editor = useIntakeLines(changeDraft);
  const hasProblem = (line) => findLineProblem(line, products.get(line.productId)) !== null;
  const problemLines = draft.lines.filter(hasProblem);

  const [handleDiscard, isDiscarding] = useConfirmedAction(
    {
      title: t("intakes.discardTitle"),
      message: t("intakes.discardMessage"),
      confirmLabel: t("intakes.discard"),
    },
    async () => {
      await onDiscard?.();
      clearDraft();
      navigation.goBack();
    },
  );

  const header = (
    <Stack style={styles.listHeader}>
      {note && (
        <NoteSummary
          note={note}
          lineCount={draft.lines.length}
          problemCount={problemLines.length}
        />
      )}
      <SupplierField
        value={draft.supplierId}
        onChange={(supplierId) => changeDraft(() => ({ supplierId }))}
      />
      {problemLines.map((line) => (
        <ProblemCard
          key={line.id}
          line={line}
          previousCost={costs.get(line.productId)}
          editor={editor}
        />
      ))}
    </Stack>
  );
  const footer = (
    <Stack gap="sm" style={styles.listFooter}>
      {note && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t("intakes.addLine")}
          onPress={editor.startLine}
        />
      )}
      <Button
        isCompact
        variant="plain"
        label={t("intakes.discard")}
        isBusy={isDiscarding}
        onPress={handleDiscard}
      />
    </Stack>
  );
  const renderRow = (line) => (
    <SwipeToRemove onRemove={() => editor.deleteLine(line)}>
      <IntakeLineRow
        line={line}
        previousCost={costs.get(line.productId)}
        onPress={() => editor.openLine(line)}
      />
    </SwipeToRemove>
  );

  const content = (
    <>
      <ReadableColumn>
        {!note && (
          <ScanBar
            onSelect={editor.addScannedProduct}
            onUnknown={(code) => editor.openSheet("create", createIntakeLine({ code }))}
            onSearch={editor.startLine}
          />
        )}
        {note || draft.lines.length > 0 ? (
          <CardList
            items={draft.lines.filter((line) => !hasProblem(line))}
            renderRow={renderRow}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
          />
        ) : (
          <EmptyState
            icon="barcode-outline"
            title={t("intakes.scanTitle")}
            message={t("intakes.scanMessage")}
          />
        )}
      </ReadableColumn>
      <IntakeFooter
        draft={draft}
        noteTotal={note?.total}
        problemLines={problemLines}
        onOpenLine={editor.openLine}
        onConfirm={() => {
          onConfirm(draft.lines);
          clearDraft();
        }}
      />
      {editor.sheet && <LineSheets editor={editor} lines={draft.lines} />}
    </>
  );
  return note ? (
    <SplitView pane={<NotePages imageIds={note.imageIds} />}>{content}</SplitView>
  ) : (
    content
  );
}
