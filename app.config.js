const BRAND_COLOR = "#4A58DB";
const FONT_FILES = ["400Regular", "500Medium", "600SemiBold", "700Bold"].map((name) => ({
  path: `./node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
  weight: parseInt(name, 10),
}));
const CAMERA_PERMISSION = "Awning uses the camera to scan barcodes and photograph delivery notes.";
const PHOTOS_PERMISSION = "Awning uses the photos you choose for products, deliveries and help.";

module.exports = {
  name: "Awning",
  slug: "awning",
  scheme: "awning",
  version: require("./package.json").version,
  icon: "./src/assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.awning.register",
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: "Awning connects to printers and scales on your network.",
    },
  },
  android: {
    package: "app.awning.register",
    // A restored copy would share this register's number and its unsent sales.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./src/assets/logo.png", backgroundColor: BRAND_COLOR },
  },
  web: { favicon: "./src/assets/icon.png", output: "single" },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: "Awning adds the posters you download to your photos.",
        granularPermissions: [],
      },
    ],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Awning uses Bluetooth to connect to your printers and scale.",
      },
    ],
    [
      "expo-font",
      {
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: FONT_FILES }] },
        ios: { fonts: FONT_FILES.map((font) => font.path) },
      },
    ],
    [
      "expo-splash-screen",
      { image: "./src/assets/logo.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
  // In a browser, an empty address means the origin that serves the app.
  extra: { apiUrl: process.env.API_URL ?? "" },
};
