import { getPendingResultAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { confirmAction } from "@/components/ui/dialog";
import { pickImages } from "./pick-images";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: async () => ({ assets: [{ uri: "new.jpg" }] }),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("@/components/ui/dialog", () => ({ confirmAction: jest.fn() }));
jest.mock("./convert-image", () => ({
  convertImage: async (uri) => ({ uri }),
}));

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
