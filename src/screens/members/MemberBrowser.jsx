import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../../components/atoms/IconButton/IconButton";
import Pill from "../../components/atoms/Pill/Pill";
import Row from "../../components/atoms/Row/Row";
import CardList from "../../components/molecules/CardList/CardList";
import ChipRow from "../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import NoMatchState from "../../components/molecules/NoMatchState/NoMatchState";
import SearchField from "../../components/molecules/SearchField/SearchField";
import Toolbar from "../../components/molecules/Toolbar/Toolbar";
import { getBirthdayInYear, searchMembers } from "../../domain/members";
import { useAction } from "../../hooks/useAction";
import { useFormatters } from "../../hooks/useFormatters";
import { useCollection, useRegister } from "../../hooks/useRegister";
import { useToday } from "../../hooks/useToday";
import MemberFormSheet from "./MemberFormSheet";
import MemberRow from "./MemberRow";

const getMonth = (day) => day?.slice(5, 7);

const FILTERS = {
  all: () => true,
  birthdays: (member, today) => getMonth(member.birthday) === getMonth(today),
  withBalance: (member) => member.balance > 0,
};

/** Searches, filters and adds members. `onSelect` receives the id of a tapped or new member. */
export default function MemberBrowser({ selectedId, hasFilters = false, autoFocus, onSelect }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const members = useCollection("members");
  const [handleRefresh, isRefreshing] = useAction(useRegister().engine.requestSync);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState("all");
  const [isAdding, setIsAdding] = useState(false);
  const matches = useMemo(
    () => searchMembers(members, query).filter((member) => FILTERS[filter](member, today)),
    [members, query, filter, today],
  );
  const addAction = {
    icon: "add",
    label: t("members.newMember"),
    onPress: () => setIsAdding(true),
  };
  const filterOptions = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`members.filters.${value}`),
  }));

  function renderMember(member) {
    const props = {
      hasPhone: true,
      member,
      isHighlighted: member.id === selectedId,
      onPress: onSelect,
    };
    if (filter !== "birthdays") return <MemberRow {...props} />;
    const birthday = getBirthdayInYear(member.birthday, Number(today.slice(0, 4)));
    const label = formatDay(birthday, { month: "short", day: "numeric" });
    return <MemberRow {...props} badge={<Pill tone="error" icon="gift" label={label} />} />;
  }

  return (
    <>
      <Toolbar>
        <Row>
          <SearchField
            isFlexible
            autoFocus={autoFocus}
            placeholder={t("members.search")}
            value={query}
            onChangeText={setQuery}
          />
          <IconButton variant="primary" {...addAction} />
        </Row>
        {hasFilters && members.size > 0 && (
          <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
        )}
      </Toolbar>
      {members.size === 0 && (
        <EmptyState
          icon="people-outline"
          title={t("members.emptyTitle")}
          message={t("members.emptyMessage")}
          action={{ ...addAction, label: t("members.addFirst") }}
        />
      )}
      {members.size > 0 && matches.length === 0 && (
        <NoMatchState
          action={query.trim() !== "" && { ...addAction, label: t("members.addAsNew") }}
        />
      )}
      {matches.length > 0 && (
        <CardList
          items={matches}
          renderRow={renderMember}
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
        />
      )}
      {isAdding && (
        <MemberFormSheet searchText={query} onSaved={onSelect} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
