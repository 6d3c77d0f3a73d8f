import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { pressButton } from "../../../../test/renderApp";
import { renderStock } from "../../../../test/renderStock";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test("offers the gallery when the camera is denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///note.jpg" }] });
  await renderStock("note-capture");

  await pressButton("Take a photo");
  await screen.findByText("Awning can't use the camera");
  await pressButton("Choose from gallery");

  expect(await screen.findByText("Page 1")).toBeOnTheScreen();
});

test("refuses a photo above the size limit before uploading it", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///note.jpg", fileSize: 2 ** 24 }],
  });
  await renderStock("note-capture");

  await pressButton("Choose from gallery");

  expect(await screen.findByText("That's too large. The limit is 15 MB.")).toBeOnTheScreen();
});
