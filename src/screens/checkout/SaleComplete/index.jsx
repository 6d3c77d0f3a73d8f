import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import { useCartScanner } from "../../../hooks/useCartScanner";
import { useOpenTab } from "../../../hooks/useOpenTab";
import { useRecord } from "../../../hooks/useRegister";
import SaleDetailContent from "../../sales/SaleDetail/SaleDetailContent";
import ScanListener from "../../shared/ScanListener";
import Screen from "../../shared/Screen";
import { useWakeLock } from "../useWakeLock";
import SaleSummary from "./SaleSummary";

export default function SaleCompleteScreen({ route }) {
  const { saleId } = route.params;
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const scanIntoCart = useCartScanner();
  const sale = useRecord("sales", saleId);
  const startNewSale = () => openTab("Checkout");
  useWakeLock();

  function handleScan(text) {
    scanIntoCart(text);
    startNewSale();
  }

  const footer = (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {t("saleComplete.scanHint")}
      </AppText>
      <Button label={t("saleComplete.newSale")} onPress={startNewSale} />
    </>
  );

  return (
    <Screen
      footer={footer}
      navigationAction={{ icon: "close", label: t("common.close"), onPress: startNewSale }}
    >
      <ScanListener onScan={handleScan} />
      {sale ? <SaleSummary sale={sale} /> : <SaleDetailContent saleId={saleId} />}
    </Screen>
  );
}
