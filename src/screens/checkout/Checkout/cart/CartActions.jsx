import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../../components/atoms/Card/Card";
import Chip from "../../../../components/atoms/Chip/Chip";
import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import { useCartState, useRecord, useRegister } from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { getCart, isCartInUse, setCartMember } from "../../../../state/cart";
import MemberPickerSheet from "../../../members/MemberPickerSheet";
import MemberRow from "../../../members/MemberRow";
import DiscountSheet from "./DiscountSheet";
import HeldCartsSheet from "./HeldCartsSheet";
import { useDiscardCart } from "./useDiscardCart";

function CartActions() {
  const { t } = useTranslation();
  const register = useRegister();
  const memberId = useCartState((state) => state.cart.memberId);
  const member = useRecord("members", memberId);
  const isInUse = useCartState((state) => isCartInUse(state.cart));
  const heldCount = useCartState((state) => state.heldCarts.length);
  const setMember = useRegisterAction(setCartMember);
  const discardCart = useDiscardCart();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {member && (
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
        {!member && (
          <Chip
            icon="person-add-outline"
            label={t("checkout.addMember")}
            onPress={() => setOpenSheet("member")}
          />
        )}
        <Chip
          icon="pricetag-outline"
          label={t("checkout.discount")}
          isDisabled={!isInUse}
          onPress={() => setOpenSheet("discount")}
        />
        <Chip
          icon="trash-outline"
          label={t("checkout.clear")}
          isDisabled={!isInUse}
          onPress={() => discardCart(getCart(register))}
        />
      </ChipRow>
      {openSheet === "member" && (
        <MemberPickerSheet selectedId={member?.id} onSelect={setMember} onClose={closeSheet} />
      )}
      {openSheet === "discount" && <DiscountSheet onClose={closeSheet} />}
      {openSheet === "held" && <HeldCartsSheet onClose={closeSheet} />}
    </>
  );
}

export default memo(CartActions);
