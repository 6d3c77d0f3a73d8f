import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { useRecord } from "../../../hooks/useRegister";
import { describeVariant, getNoteText } from "../parts/variantText";
import IntakeLineRow from "./IntakeLineRow";
import LineActions from "./LineActions";
import LineFields from "./LineFields";
import { useIntakeLineForm } from "./useIntakeLineForm";

/** A line that has no product, or for which `findLineProblem` reports a problem. */
export default function ProblemCard({ line, previousCost, editor }) {
  const { t } = useTranslation();
  const product = useRecord("products", line.productId);
  if (product) {
    return (
      <FiguresCard
        key={`${product.id}-${line.qty}`}
        line={line}
        product={product}
        previousCost={previousCost}
        editor={editor}
      />
    );
  }
  return (
    <Card isList>
      <IntakeLineRow
        line={line}
        leading={null}
        title={getNoteText(line) || t("intakes.unnamedLine")}
        value={null}
        badge={<Pill icon="add" label={t("intakes.matchOrCreate")} />}
        onPress={() => editor.openLine(line)}
      />
    </Card>
  );
}

function FiguresCard({ line, product, previousCost, editor }) {
  const { t } = useTranslation();
  const form = useIntakeLineForm(line, product, editor.saveLine);
  return (
    <Card>
      <Row>
        <Stack isFlexible gap="none">
          <AppText variant="strong">{describeVariant(product, line.variantId)}</AppText>
          {Boolean(line.noteName) && (
            <AppText variant="caption" color="secondary">
              {t("intakes.readAs", { name: getNoteText(line) })}
            </AppText>
          )}
        </Stack>
        <Pill tone="warning" icon="alert-circle" label={t("intakes.check")} />
      </Row>
      <LineFields form={form} line={line} product={product} previousCost={previousCost} />
      <LineActions line={line} editor={editor}>
        <Button
          isCompact
          isFlexible
          variant="secondary"
          label={t("intakes.accept")}
          onPress={form.submitForm}
        />
      </LineActions>
    </Card>
  );
}
