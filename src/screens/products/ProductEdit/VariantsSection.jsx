import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import {
  addOption,
  hasOptions,
  listOptions,
  MAX_VARIANTS,
  removeOption,
} from "../../../domain/variantMatrix";
import { useNotices } from "../../../hooks/useApp";
import OptionField from "./OptionField";
import VariantFields from "./VariantFields";
import VariantFormSheet from "./VariantFormSheet";
import VariantMatrix from "./VariantMatrix";

export default function VariantsSection({ form, product }) {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useNotices();
  const drafts = useWatch({ control: form.control, name: "variants" });
  const isMatrix = hasOptions(drafts);
  const [isExpanded, setIsExpanded] = useState(isMatrix);
  const [openDraft, setOpenDraft] = useState(null);

  function setDrafts(newDrafts) {
    if (newDrafts.length <= MAX_VARIANTS) form.changeValue("variants", newDrafts);
    else showToast(t("products.tooManyVariants", { limit: MAX_VARIANTS }), { tone: "error" });
  }

  function saveDraft(draft) {
    setDrafts([...new Map([...drafts, draft].map((item) => [item.id, item])).values()]);
    setOpenDraft(null);
  }

  async function keepDrafts(keptDrafts) {
    const removedDrafts = drafts.filter(({ id }) => !keptDrafts.some((kept) => kept.id === id));
    const hasData = removedDrafts.some(({ stock, barcodes }) => stock || barcodes.some(Boolean));
    const dialog = {
      title: t("products.removeVariantsTitle", { count: removedDrafts.length }),
      message: t("products.removeVariantsMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    };
    if (hasData && !(await requestConfirmation(dialog))) return;
    setDrafts(keptDrafts);
    setOpenDraft(null);
  }

  const renderOptionField = (attribute) => (
    <OptionField
      attribute={attribute}
      values={listOptions(drafts, attribute).filter(Boolean)}
      onAdd={(values) =>
        setDrafts(values.reduce((result, value) => addOption(result, attribute, value), drafts))
      }
      onRemove={(value) => keepDrafts(removeOption(drafts, attribute, value))}
    />
  );
  const otherDrafts = drafts.filter(({ id }) => id !== openDraft?.id);

  return (
    <Section title={t("products.stockAndBarcodes")}>
      {!isMatrix && (
        <Card>
          <VariantFields form={form} namePrefix="variants.0." />
        </Card>
      )}
      {isExpanded ? (
        <Card>
          {renderOptionField("size")}
          {renderOptionField("color")}
          {isMatrix && <VariantMatrix form={form} drafts={drafts} onOpen={setOpenDraft} />}
        </Card>
      ) : (
        <Card isList>
          <ListRow
            hasChevron
            icon="shirt-outline"
            title={t("products.addOptions")}
            subtitle={t("products.addOptionsHint")}
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      )}
      {openDraft && (
        <VariantFormSheet
          productForm={form}
          draft={openDraft}
          otherDrafts={otherDrafts}
          isSaved={product?.variants.some(({ id }) => id === openDraft.id)}
          onSave={saveDraft}
          onRemove={() => keepDrafts(otherDrafts)}
          onClose={() => setOpenDraft(null)}
        />
      )}
    </Section>
  );
}
