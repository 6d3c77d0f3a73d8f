import { Asset } from "expo-asset";

const overrides = {
  locateFile: () => Asset.fromModule(require("zxing-wasm/reader/zxing_reader.wasm")).uri,
};

/** Points the decoder that expo-camera uses in a browser at the bundled file instead of a CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides });
}
