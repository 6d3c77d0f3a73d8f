import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as generateId } from "uuid";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import { sortLevels } from "../../../domain/members";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection } from "../../../hooks/useRegister";
import LevelSheet from "./LevelSheet";

export default function LevelList() {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const levels = sortLevels(useCollection("memberLevels"));
  const [editedId, setEditedId] = useState(null);
  return (
    <Section title={t("loyalty.levels")}>
      <Card isList>
        {levels.length === 0 && (
          <ListRow
            icon="star-outline"
            tone="warning"
            title={t("loyalty.noLevels")}
            subtitle={t("loyalty.levelsHint")}
          />
        )}
        {levels.map((level) => (
          <ListRow
            key={level.id}
            hasChevron
            icon="star-outline"
            tone="warning"
            title={level.name}
            subtitle={t("loyalty.levelFrom", { amount: formatMoney(level.minSpend) })}
            value={t("offers.percentOff", { percent: formatPercent(level.discountPct) })}
            onPress={() => setEditedId(level.id)}
          />
        ))}
        <Button
          variant="plain"
          isCompact
          icon="add"
          label={t("loyalty.addLevel")}
          onPress={() => setEditedId(generateId())}
        />
      </Card>
      {editedId && <LevelSheet levelId={editedId} onClose={() => setEditedId(null)} />}
    </Section>
  );
}
