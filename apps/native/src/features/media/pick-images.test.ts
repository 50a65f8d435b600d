import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { confirmAction } from "@/components/ui/dialog";
import { showErrorToast } from "@/components/ui/toast";
import { convertImage } from "./convert-image";
import { pickImages } from "./pick-images";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: async () => ({ assets: [{ uri: "new.jpg" }] }),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: "saved.jpg" }],
  })),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("@/components/ui/dialog", () => ({ confirmAction: jest.fn() }));
jest.mock("@/components/ui/toast", () => ({ showErrorToast: jest.fn() }));
jest.mock("./convert-image", () => ({
  convertImage: jest.fn(async (uri) => ({ uri })),
}));

describe("pickImages", () => {
  it("reports an unreadable image and keeps the others", async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: "damaged.jpg" }, { uri: "saved.jpg" }],
    });
    convertImage.mockRejectedValueOnce(new Error("decoding failed"));

    const images = await pickImages("gallery", { maxImageCount: 4 });

    expect(images).toEqual([{ uri: "saved.jpg" }]);
    expect(showErrorToast).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
    [{ width: 1000, height: 2049 }, [[{ height: 2048 }]]],
    [{ width: 2048, height: 1536 }, []],
  ])("limits the longer side of %j to 2,048 px", async (imageSize, expectedCalls) => {
    const resize = jest.fn();
    await pickImages("gallery", {});
    const [, , transformImage] = convertImage.mock.lastCall;

    transformImage({ resize }, imageSize);

    expect(resize.mock.calls).toEqual(expectedCalls);
  });
});

describe("pickImages after Android ended the app with the camera open", () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it.each([
    { isConfirmed: true, expectedUri: "pending.jpg" },
    { isConfirmed: false, expectedUri: "new.jpg" },
  ])("returns $expectedUri when isConfirmed is $isConfirmed", async ({
    isConfirmed,
    expectedUri,
  }) => {
    getPendingResultAsync.mockResolvedValue({
      assets: [{ uri: "pending.jpg" }],
    });
    confirmAction.mockResolvedValue(isConfirmed);

    expect(await pickImages("camera", {})).toEqual([{ uri: expectedUri }]);
  });

  it("opens the camera when the pending photo is unreadable", async () => {
    getPendingResultAsync.mockRejectedValue(new Error("file not found"));

    expect(await pickImages("camera", {})).toEqual([{ uri: "new.jpg" }]);
  });
});
