import { File, Paths, UploadType } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deviceFileService } from "./device-file-service";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const UPLOAD = {
  path: "user/1/Photo.jpeg",
  url: "https://sutura.example/api/v1/media",
  headers: { Authorization: "Bearer a" },
};

describe("deviceFileService", () => {
  it("uploads a kept file as the multipart field named file", async () => {
    const upload = jest
      .spyOn(File.prototype, "upload")
      .mockResolvedValue({ status: 201, body: "{}" });

    await deviceFileService.uploadFile({ ...UPLOAD, onProgress: jest.fn() });

    expect(upload).toHaveBeenCalledWith(
      UPLOAD.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        headers: UPLOAD.headers,
      })
    );
  });

  it("reports upload progress as a fraction", async () => {
    jest
      .spyOn(File.prototype, "upload")
      .mockImplementation((_url, options) =>
        options.onProgress({ bytesSent: 1, totalBytes: 4 })
      );
    const onProgress = jest.fn();

    await deviceFileService.uploadFile({ ...UPLOAD, onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it("keeps a picked file after the picker's cache is deleted", async () => {
    const pickedFile = new File(Paths.cache, "DocumentPicker", "Notes.pdf");
    pickedFile.create({ intermediates: true });
    pickedFile.write("%PDF");

    await deviceFileService.keepFile(pickedFile.uri, "user/2/Notes.pdf");
    deviceFileService.deletePickerCache();

    expect(
      await new File(deviceFileService.getFileUri("user/2/Notes.pdf")).text()
    ).toBe("%PDF");
  });

  it("replaces the brackets that Android refuses in a file URI", async () => {
    await deviceFileService.openFile({
      bytes: new Uint8Array([1]),
      fileName: "Notes[1].pdf",
      mime: "application/pdf",
    });

    expect(new File(Paths.cache, "downloads", "Notes_1_.pdf").exists).toBe(
      true
    );
  });

  it("opens a file with the platform's viewer", async () => {
    await deviceFileService.openFile({
      bytes: new Uint8Array([1]),
      fileName: "Notes.pdf",
      mime: "application/pdf",
    });

    expect(
      Platform.select({ android: startActivityAsync, ios: shareAsync })
    ).toHaveBeenCalledTimes(1);
  });

  it("shares a remote file from the cache", async () => {
    jest
      .spyOn(File, "createDownloadTask")
      .mockReturnValue({ downloadAsync: jest.fn() });

    await deviceFileService.shareRemoteFile({
      ...UPLOAD,
      fileName: "data.zip",
    });

    expect(shareAsync).toHaveBeenCalledWith(
      new File(Paths.cache, "downloads", "data.zip").uri
    );
  });

  it.each([
    ["deleteTransferCache", "downloads"],
    ["deleteTransferCache", "uploads"],
    ["deletePickerCache", "ImagePicker"],
  ])("%s deletes the files in %s", (methodName, directoryName) => {
    const file = new File(Paths.cache, directoryName, "Cached.pdf");
    file.create({ intermediates: true });

    deviceFileService[methodName]();

    expect(file.exists).toBe(false);
  });
});
