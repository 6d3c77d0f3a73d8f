import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import {
  hasOptions,
  hasSizedGoods,
  listOptions,
  removeOption,
} from "../../../domain/variantMatrix";
import { useNotices } from "../../../hooks/useApp";
import { useStoreSettings } from "../../../hooks/useRegister";
import MatrixActions from "./MatrixActions";
import OptionField from "./OptionField";
import VariantFields from "./VariantFields";
import VariantFormSheet from "./VariantFormSheet";
import VariantMatrix from "./VariantMatrix";

export default function VariantsSection({ form, product }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotices();
  const isSizedStore = hasSizedGoods(useStoreSettings().category);
  const drafts = useWatch({ control: form.control, name: "variants" });
  const isMatrix = hasOptions(drafts);
  const [isExpanded, setIsExpanded] = useState(isMatrix || (isSizedStore && !product));
  const [openDraft, setOpenDraft] = useState(null);

  function saveDrafts(changedDrafts) {
    const draftsById = new Map([...drafts, ...changedDrafts].map((draft) => [draft.id, draft]));
    form.changeVariants([...draftsById.values()]);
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
    form.changeVariants(keptDrafts);
    setOpenDraft(null);
  }

  const renderOptionField = (attribute) => (
    <OptionField
      form={form}
      attribute={attribute}
      values={listOptions(drafts, attribute).filter(Boolean)}
      onRemove={(value) => keepDrafts(removeOption(drafts, attribute, value))}
    />
  );
  const otherDrafts = drafts.filter(({ id }) => id !== openDraft?.id);

  return (
    <Section title={t("products.stockAndBarcodes")}>
      {isExpanded && (
        <Card>
          {renderOptionField("size")}
          {renderOptionField("color")}
        </Card>
      )}
      {isMatrix ? (
        <Card gap="sm">
          <MatrixActions form={form} drafts={drafts} />
          <VariantMatrix form={form} drafts={drafts} onOpen={setOpenDraft} />
        </Card>
      ) : (
        <Card>
          <VariantFields form={form} namePrefix="variants.0." />
        </Card>
      )}
      {!isExpanded && (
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
          onSave={saveDrafts}
          onRemove={() => keepDrafts(otherDrafts)}
          onClose={() => setOpenDraft(null)}
        />
      )}
    </Section>
  );
}
