import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Icon from "../../../components/atoms/Icon/Icon";
import CardList from "../../../components/molecules/CardList/CardList";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Section from "../../../components/molecules/Section/Section";
import Sheet from "../../../components/molecules/Sheet/Sheet";

const INLINE_COUNT = 3;

export default function ProblemList({ report: { errors, errorCount } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (errorCount === 0) return null;

  const problems = errors.map((problem, index) => ({ ...problem, id: String(index) }));
  const title = t("imports.problemCount", { count: errorCount });

  const renderProblem = ({ id, row, column, code, value, details, isSkipped }) => (
    <ListRow
      key={id}
      leading={
        <Icon
          name={isSkipped ? "close-circle" : "alert-circle"}
          color={isSkipped ? "error" : "warning"}
        />
      }
      title={[t(isSkipped ? "imports.skippedRow" : "imports.row", { row }), column]
        .filter(Boolean)
        .join(" · ")}
      subtitle={t(`imports.problems.${code}`, { value, ...details })}
    />
  );

  return (
    <Section title={title}>
      <Card isList>
        {problems.slice(0, INLINE_COUNT).map(renderProblem)}
        {problems.length > INLINE_COUNT && (
          <Button
            isCompact
            variant="plain"
            label={t("common.showMore")}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Card>
      {isOpen && (
        <Sheet
          isTall
          title={title}
          subtitle={
            errorCount > problems.length && t("imports.firstProblems", { limit: problems.length })
          }
          onClose={() => setIsOpen(false)}
        >
          <CardList items={problems} renderRow={renderProblem} />
        </Sheet>
      )}
    </Section>
  );
}
