import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import { useDetailSelection } from "../../../hooks/useDetailSelection";
import MemberBrowser from "../MemberBrowser";
import MemberDetailContent from "../MemberDetail/MemberDetailContent";

export default function MembersScreen() {
  const { t } = useTranslation();
  const { selectedId, openDetail, closeDetail } = useDetailSelection("MemberDetail", "memberId");
  const pane = selectedId ? (
    <MemberDetailContent key={selectedId} memberId={selectedId} onDeleted={closeDetail} />
  ) : (
    <EmptyState
      icon="person-outline"
      title={t("members.selectTitle")}
      message={t("members.selectMessage")}
    />
  );
  return (
    <SplitView pane={pane}>
      <MemberBrowser hasFilters selectedId={selectedId} onSelect={openDetail} />
    </SplitView>
  );
}
