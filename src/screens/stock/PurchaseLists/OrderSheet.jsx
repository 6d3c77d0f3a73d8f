import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import { AppError } from "../../../domain/errors";
import { useAction } from "../../../hooks/useAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useStoreSettings } from "../../../hooks/useRegister";

/** Shows a purchase list as the message that the supplier will get. */
export default function OrderSheet({ items, onClose }) {
  const { t } = useTranslation();
  const { name } = useStoreSettings();
  const { formatStock } = useFormatters();
  const rows = items.map((item) => `${item.name}: ${formatStock(item.product, item.qty)}`);
  const message = [t("purchases.orderHeading", { name }), "", ...rows].join("\n");

  const [handleShare] = useAction(async () => {
    try {
      await Share.share({ message });
    } catch (cause) {
      // A browser rejects when the user closes its share sheet.
      if (cause.name !== "AbortError")
        throw new AppError("share_unavailable", cause.message, { cause });
    }
  });

  const footer = <Button icon="share-outline" label={t("purchases.send")} onPress={handleShare} />;
  return (
    <Sheet title={t("purchases.order")} footer={footer} onClose={onClose}>
      <Card>
        <AppText selectable>{message}</AppText>
      </Card>
    </Sheet>
  );
}
