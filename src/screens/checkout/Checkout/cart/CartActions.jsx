import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../../components/atoms/Card/Card";
import Chip from "../../../../components/atoms/Chip/Chip";
import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useRecord, useRegister } from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { getCart, isCartInUse, setCartMember } from "../../../../state/cart";
import { useLayout } from "../../../../theme";
import MemberPickerSheet from "../../../members/MemberPickerSheet";
import MemberRow from "../../../members/MemberRow";
import TopUpSheet from "../../../members/TopUp/TopUpSheet";
import DiscountSheet from "./DiscountSheet";
import HeldCartsSheet from "./HeldCartsSheet";
import { useDiscardCart } from "./useDiscardCart";

function CartActions() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const memberId = useCartState((state) => state.cart.memberId);
  const member = useRecord("members", memberId);
  // On a short screen the card would leave room for only two cart lines.
  const hasMemberCard = !useLayout().isShort && member !== undefined;
  const discount = useCartState((state) => state.cart.manualDiscount);
  const heldCount = useCartState((state) => state.heldCarts.length);
  const setMember = useRegisterAction(setCartMember);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {hasMemberCard && (
        <Card isList>
          <MemberRow member={member} onPress={() => setOpenSheet("member")} />
        </Card>
      )}
      <ChipRow>
        {heldCount > 0 && (
          <Chip
            icon="pause"
            label={t("checkout.heldCount", { count: heldCount })}
            onPress={() => setOpenSheet("held")}
          />
        )}
        {!hasMemberCard && (
          <Chip
            icon={member ? "person" : "person-add-outline"}
            label={member?.name.split(" ")[0] ?? t("checkout.addMember")}
            onPress={() => setOpenSheet("member")}
          />
        )}
        <Chip
          icon={discount ? "pricetag" : "pricetag-outline"}
          label={describeDiscount(t, formatters, discount)}
          onPress={() => setOpenSheet("discount")}
        />
        <ClearChip />
      </ChipRow>
      {openSheet === "member" && (
        <MemberPickerSheet
          selectedId={member?.id}
          onSelect={setMember}
          onTopUp={() => setOpenSheet("topUp")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "topUp" && member && <TopUpSheet member={member} onClose={closeSheet} />}
      {openSheet === "discount" && <DiscountSheet onClose={closeSheet} />}
      {openSheet === "held" && <HeldCartsSheet onClose={closeSheet} />}
    </>
  );
}

function ClearChip() {
  const { t } = useTranslation();
  const register = useRegister();
  const discardCart = useDiscardCart();
  const isEmpty = useCartState(
    ({ cart }) => !isCartInUse(cart) && !cart.memberId && !cart.manualDiscount,
  );
  return (
    <Chip
      icon="trash-outline"
      label={t("checkout.clear")}
      isDisabled={isEmpty}
      onPress={() => discardCart(getCart(register))}
    />
  );
}

function describeDiscount(t, { formatMoney, formatPercent }, discount) {
  if (!discount) return t("checkout.discount");
  return discount.amount
    ? t("offers.amountOff", { amount: formatMoney(discount.amount) })
    : t("offers.percentOff", { percent: formatPercent(discount.percent) });
}

export default memo(CartActions);
