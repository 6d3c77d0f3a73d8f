import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/molecules/ListRow/ListRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRecord } from "../../../hooks/useRegister";
import { useRouteNames } from "../../../hooks/useRouteNames";
import { describeStaff } from "../../../i18n/staffText";
import { findVariantLabel } from "../parts/variantText";

const COUNT_APPEARANCE = { icon: "clipboard-outline", tone: "info" };
const WASTE_APPEARANCE = { icon: "trash-outline", tone: "error" };
const APPEARANCES = {
  sale: { icon: "cart-outline", tone: "brand" },
  refund: { icon: "arrow-undo-outline", tone: "warning" },
  void: { icon: "close-circle-outline", tone: "warning" },
  intake: { icon: "cube-outline", tone: "success" },
  found: { icon: "search-outline", tone: "success" },
  supplierReturn: { icon: "return-up-back-outline", tone: "warning" },
  count: COUNT_APPEARANCE,
  opening: COUNT_APPEARANCE,
};
// Reason -> the route and param that show the record in `refId`.
const LINKS = { sale: ["SaleDetail", "saleId"], intake: ["IntakeDetail", "intakeId"] };

export default function MoveRow({ move, isNameShown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity, formatStock, formatTime } = useFormatters();
  const staffMember = useRecord("staffMembers", move.staffId);
  const [routeName, paramName] = LINKS[move.reason] ?? [];
  const canOpen = useRouteNames().includes(routeName);

  const kind = move.adjustmentReason ?? move.reason;
  const reason = t(`records.reasons.${kind}`);
  const remark =
    move.countedQty === null
      ? move.note
      : t("counts.counted", { qty: formatStock(move.product, move.countedQty) });
  const joinParts = (...parts) => parts.filter(Boolean).join(" · ");
  const subtitleLines = [
    isNameShown && joinParts(reason, findVariantLabel(move.product, move.variantId)),
    joinParts(formatTime(move.occurredAt), describeStaff(t, staffMember)),
    remark,
  ];

  return (
    <ListRow
      {...(APPEARANCES[kind] ?? WASTE_APPEARANCE)}
      title={isNameShown ? move.product.name : reason}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      value={`${move.qty > 0 ? "+" : ""}${formatQuantity(move.qty, move.product.mainUnit)}`}
      valueColor={move.qty > 0 ? "success" : "text"}
      onPress={
        canOpen ? () => navigation.navigate(routeName, { [paramName]: move.refId }) : undefined
      }
    />
  );
}
