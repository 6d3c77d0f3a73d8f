import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import CameraScanner from "../../../components/molecules/CameraScanner/CameraScanner";
import SearchField from "../../../components/molecules/SearchField/SearchField";
import { useIsCovered } from "../../../components/molecules/Sheet/SheetStack";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useCartScanner } from "../../../hooks/useCartScanner";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { addPrompt, addSelection } from "../../../state/scanning";
import { useLayout } from "../../../theme";
import ScanListener from "../../shared/ScanListener";
import CartPanel from "./cart/CartPanel";
import ProductPicker from "./picker/ProductPicker";
import PromptHost from "./prompts/PromptHost";
import { useScanField } from "./useScanField";
import { useWakeLock } from "./useWakeLock";

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const handleScan = useCartScanner();
  const sellSelection = useRegisterAction(addSelection);
  const showPrompt = useRegisterAction(addPrompt);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [areTilesOpen, setAreTilesOpen] = useState(false);
  const field = useScanField({
    onScan: handleScan,
    onProduct: (product) => sellSelection({ product }),
  });
  useWakeLock(isFocused);

  function closeSearch() {
    field.onChangeText("");
    Keyboard.dismiss();
  }

  function handleResult(product) {
    closeSearch();
    sellSelection({ product });
  }

  function handleCreate(name) {
    closeSearch();
    showPrompt({ type: "quickAdd", name });
  }

  const query = field.value.trim();
  const hasTiles = isWide || areTilesOpen;
  const picker = (hasTiles || query !== "") && (
    <ProductPicker
      query={query}
      hasTiles={hasTiles}
      onSelect={handleResult}
      onCreate={handleCreate}
    />
  );

  return (
    <SplitView pane={<CartPanel />}>
      <ScanListener onScan={handleScan} />
      <Toolbar>
        <Stack>
          <Row>
            <SearchField isFlexible placeholder={t("checkout.scanOrSearch")} {...field} />
            {!isWide && (
              <IconButton
                variant="secondary"
                icon={areTilesOpen ? "list-outline" : "grid-outline"}
                label={t(areTilesOpen ? "checkout.showCart" : "checkout.showTiles")}
                onPress={() => setAreTilesOpen(!areTilesOpen)}
              />
            )}
            <IconButton
              variant="primary"
              icon={isCameraOpen ? "close" : "barcode-outline"}
              label={t(isCameraOpen ? "camera.close" : "camera.open")}
              onPress={() => setIsCameraOpen(!isCameraOpen)}
            />
          </Row>
          {isCameraOpen && isFocused && (
            <CameraScanner onScan={(text) => !isCovered && handleScan(text)} />
          )}
        </Stack>
      </Toolbar>
      {isWide ? picker : <CartPanel replacement={picker} />}
      {isFocused && <PromptHost />}
    </SplitView>
  );
}
