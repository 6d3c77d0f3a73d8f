import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Linking, Platform, View } from "react-native";

import { prepareDecoder } from "../../../hardware/scanner/prepareDecoder";
import { createRepeatFilter } from "../../../hardware/scanner/repeatFilter";
import { useLayout } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Banner from "../Banner/Banner";
import { useStyles } from "./styles";

const SCANNER_SETTINGS = {
  barcodeTypes: [
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "code128",
    "code39",
    "itf14",
    "qr",
    "datamatrix",
  ],
};

/** A live viewfinder that asks for the camera and calls `onScan` once per code shown to it. */
export default function CameraScanner({ onScan }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const styles = useStyles();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [isNewScan] = useState(createRepeatFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [status, setStatus] = useState("starting");

  useEffect(() => {
    prepareDecoder().then(
      () => setStatus("ready"),
      () => setStatus("failed"),
    );
  }, []);

  // The user may come back from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  if (status === "failed")
    return <Banner icon="videocam-off-outline" message={t("camera.failed")} />;
  if (permission?.status === "denied") {
    const action =
      permission.canAskAgain || Platform.OS === "web"
        ? { label: t("camera.allow"), onPress: requestPermission }
        : { label: t("camera.openSettings"), onPress: () => Linking.openSettings() };
    return <Banner icon="videocam-off-outline" message={t("camera.denied")} action={action} />;
  }

  function handleBarcode({ raw, data }) {
    // On Android only `raw` keeps the separators of GS1 data.
    const text = raw ?? data;
    if (isNewScan(text, Date.now())) onScan(text);
  }

  return (
    <View style={[styles.viewfinder, isShort && styles.shortViewfinder]}>
      {permission?.granted && status === "ready" && (
        <CameraView
          style={styles.camera}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setStatus("failed")}
        />
      )}
      <View style={styles.frame} />
      <View style={styles.torch}>
        <IconButton
          variant={isTorchOn ? "primary" : "secondary"}
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
