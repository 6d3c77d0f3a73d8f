import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Row from "../../../components/atoms/Row/Row";
import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import FooterBar from "../../../components/molecules/FooterBar/FooterBar";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import StatTile from "../../../components/molecules/StatTile/StatTile";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useOpenTab } from "../../../hooks/useOpenTab";
import { usePermission, useRecord, useRegister } from "../../../hooks/useRegister";
import { setCartMember } from "../../../state/cart";
import TopUpSheet from "../TopUp/TopUpSheet";
import Ledger from "./Ledger";
import OwnerActions from "./OwnerActions";
import ProfileCard from "./ProfileCard";
import Purchases from "./Purchases";

const TABS = ["purchases", "balance", "points"];

export default function MemberDetailContent({ memberId, onDeleted }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const register = useRegister();
  const isOwner = usePermission("manageStore");
  const { formatMoney, formatNumber } = useFormatters();
  const member = useRecord("members", memberId);
  const [tab, setTab] = useState(TABS[0]);
  const [isTopUpOpen, setIsTopUpOpen] = useState(false);
  const [handleStartSale] = useAction(() => {
    setCartMember(register, memberId);
    openTab("Checkout");
  });

  if (!member) return <EmptyState icon="person-remove-outline" title={t("members.deletedTitle")} />;
  return (
    <>
      <ScrollBody>
        <ProfileCard member={member} />
        <Row align="stretch">
          <StatTile
            label={t("members.tabs.balance")}
            value={formatMoney(member.balance)}
            detail={
              member.bonusBalance > 0 &&
              t("members.includesBonus", { amount: formatMoney(member.bonusBalance) })
            }
          />
          <StatTile
            label={t("members.tabs.points")}
            value={formatNumber(member.points)}
            detail={t("members.spent", { amount: formatMoney(member.lifetimeSpend) })}
          />
        </Row>
        <ChipRow
          options={TABS.map((value) => ({ value, label: t(`members.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === "purchases" ? (
          <Purchases memberId={memberId} />
        ) : (
          <Ledger key={tab} name={tab} memberId={memberId} />
        )}
        {isOwner && <OwnerActions member={member} onDeleted={onDeleted} />}
      </ScrollBody>
      <FooterBar>
        <Row>
          <Button
            variant="secondary"
            icon="cart-outline"
            label={t("members.startSale")}
            onPress={handleStartSale}
          />
          <Button isFlexible label={t("members.topUp")} onPress={() => setIsTopUpOpen(true)} />
        </Row>
      </FooterBar>
      {isTopUpOpen && <TopUpSheet member={member} onClose={() => setIsTopUpOpen(false)} />}
    </>
  );
}
