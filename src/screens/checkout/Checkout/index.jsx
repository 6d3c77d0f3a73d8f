import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import IconButton from "../../../components/atoms/IconButton/IconButton";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import CameraScanner from "../../../components/molecules/CameraScanner/CameraScanner";
import { useIsCovered } from "../../../components/molecules/Sheet/SheetStack";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import { useAndroidBack } from "../../../hooks/useAndroidBack";
import { useCartScanner } from "../../../hooks/useCartScanner";
import { useRegisterAction } from "../../../hooks/useRegisterAction";
import { addPrompt, addSelection } from "../../../state/scanning";
import { useLayout } from "../../../theme";
import ScanListener from "../../shared/ScanListener";
import { useWakeLock } from "../useWakeLock";
import CartPanel from "./cart/CartPanel";
import ProductTiles from "./picker/ProductTiles";
import SearchOverlay from "./picker/SearchOverlay";
import PromptHost from "./prompts/PromptHost";
import ScanField from "./ScanField";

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
  const [query, setQuery] = useState("");
  const fieldRef = useRef(null);
  const openCamera = useCallback(() => setIsCameraOpen(true), []);
  useWakeLock();
  useAndroidBack(isCameraOpen || areTilesOpen || query !== "", showCart);

  function showCart() {
    closeSearch();
    setIsCameraOpen(false);
    setAreTilesOpen(false);
  }

  function closeSearch() {
    fieldRef.current.clearText();
    setQuery("");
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

  function handleLookUp(barcode) {
    closeSearch();
    handleScan(barcode);
  }

  const cartPanel = (
    <CartPanel
      replacement={!isWide && areTilesOpen && <ProductTiles />}
      onOpenCamera={isCameraOpen ? null : openCamera}
    />
  );
  return (
    <SplitView pane={cartPanel}>
      <ScanListener onScan={handleScan} />
      <Toolbar>
        <Stack>
          <Row>
            <ScanField
              ref={fieldRef}
              onScan={handleScan}
              onSearch={setQuery}
              onProduct={(product) => sellSelection({ product })}
            />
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
      <SearchOverlay
        query={query}
        onSelect={handleResult}
        onCreate={handleCreate}
        onLookUp={handleLookUp}
      >
        {isWide ? <ProductTiles /> : cartPanel}
      </SearchOverlay>
      {isFocused && <PromptHost />}
    </SplitView>
  );
}
