import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createTextMatcher, normalizeSearchText } from "../../../domain/textSearch";
import Card from "../../atoms/Card/Card";
import Icon from "../../atoms/Icon/Icon";
import CardList from "../CardList/CardList";
import ListRow from "../ListRow/ListRow";
import NoMatchState from "../NoMatchState/NoMatchState";
import SearchField from "../SearchField/SearchField";
import Sheet from "../Sheet/Sheet";
import Toolbar from "../Toolbar/Toolbar";

const MAX_UNSEARCHED_COUNT = 16;

/** Picks one of `options`, each `{value, label}` with an optional `subtitle`, `icon` and `tone`. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  const renderOption = (option) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.subtitle}
      icon={option.icon}
      tone={option.tone}
      trailing={option.value === value && <Icon name="checkmark-circle" color="brand" />}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  if (options.length <= MAX_UNSEARCHED_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Card isList>{options.map(renderOption)}</Card>
      </Sheet>
    );
  }

  const isMatch = createTextMatcher(query);
  const matches = options
    .filter(({ label, subtitle = "" }) => isMatch(normalizeSearchText(`${label} ${subtitle}`)))
    .map((option) => ({ ...option, id: String(option.value) }));
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t("common.search")} value={query} onChangeText={setQuery} />
      </Toolbar>
      {matches.length > 0 ? (
        <CardList items={matches} renderRow={renderOption} />
      ) : (
        <NoMatchState />
      )}
    </Sheet>
  );
}
