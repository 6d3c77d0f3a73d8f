import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../../components/atoms/Card/Card";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import Row from "../../../../components/atoms/Row/Row";
import Stack from "../../../../components/atoms/Stack/Stack";
import ListRow from "../../../../components/molecules/ListRow/ListRow";
import Sheet from "../../../../components/molecules/Sheet/Sheet";
import { countItems } from "../../../../domain/cart";
import { useCartTotals } from "../../../../hooks/useCartTotals";
import { useFormatters } from "../../../../hooks/useFormatters";
import { useCartState, useRegister } from "../../../../hooks/useRegister";
import { switchCart } from "../../../../state/cart";
import { useDiscardCart } from "./useDiscardCart";

export default function HeldCartsSheet({ onClose }) {
  const { t } = useTranslation();
  const register = useRegister();
  const heldCarts = useCartState((state) => state.heldCarts);

  useEffect(() => {
    if (heldCarts.length === 0) onClose();
  }, [heldCarts, onClose]);

  function handleResume(cart) {
    onClose();
    switchCart(register, cart);
  }

  return (
    <Sheet title={t("checkout.heldTitle")} subtitle={t("checkout.heldHint")} onClose={onClose}>
      <Card isList>
        {heldCarts.map((cart) => (
          <HeldCartRow key={cart.id} cart={cart} onResume={handleResume} />
        ))}
      </Card>
    </Sheet>
  );
}

function HeldCartRow({ cart, onResume }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { total, member } = useCartTotals(cart);
  const discardCart = useDiscardCart();
  const itemCount = t("common.itemCount", { count: countItems(cart.lines) });
  return (
    <Row gap="none">
      <Stack isFlexible>
        <ListRow
          icon="pause"
          title={member?.name ?? cart.lines[0]?.name ?? itemCount}
          subtitle={`${itemCount} · ${formatTime(cart.heldAt)}`}
          value={formatMoney(total)}
          onPress={() => onResume(cart)}
        />
      </Stack>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t("checkout.discardHeld")}
        onPress={() => discardCart(cart)}
      />
    </Row>
  );
}
