import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "../../components/molecules/CardList/CardList";
import ListRow from "../../components/molecules/ListRow/ListRow";
import NoMatchState from "../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../components/molecules/SearchField/SearchField";
import Toolbar from "../../components/molecules/Toolbar/Toolbar";
import { searchGuides } from "./guideSearch";
import { useGuides } from "./useGuides";

/** The searchable guides. `noMatchAction` is the button of a search without results. */
export default function GuideList({ noMatchAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState("");
  const guides = searchGuides(useGuides(), query);

  const renderRow = ({ id, icon, tone, title, summary }) => (
    <ListRow
      hasChevron
      icon={icon}
      tone={tone}
      title={title}
      subtitle={summary}
      onPress={() => navigation.navigate("Guide", { guideId: id })}
    />
  );

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t("support.searchGuides")}
          value={query}
          onChangeText={setQuery}
        />
      </Toolbar>
      {guides.length > 0 ? (
        <CardList items={guides} renderRow={renderRow} />
      ) : (
        <NoMatchState message={t("support.noGuide")} action={noMatchAction} />
      )}
    </>
  );
}
