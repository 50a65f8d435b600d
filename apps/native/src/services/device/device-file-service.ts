import { Directory, File, Paths, UploadType } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { sanitizeFileName } from "@/lib/sanitize-file-name";
import type { FileService } from "../file-service";

const KEPT_DIRECTORY_NAME = "attachments";
const DOWNLOAD_DIRECTORY_NAME = "downloads";
// iOS writes an upload's multipart body here, and leaves it when the app is ended meanwhile.
const UPLOAD_DIRECTORY_NAME = "uploads";
const PICKER_DIRECTORY_NAMES = [
  "ImagePicker",
  "ImageManipulator",
  "DocumentPicker",
];
// An iOS background session waits for a connection instead of failing, so Retry would never show.
const SESSION_TYPE = "foreground";
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function getKeptFile(path: string): File {
  return new File(Paths.document, KEPT_DIRECTORY_NAME, path);
}

function getDownloadFile(fileName: string): File {
  return new File(
    Paths.cache,
    DOWNLOAD_DIRECTORY_NAME,
    sanitizeFileName(fileName)
  );
}

function deleteIfPresent(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

function deleteCacheDirectories(directoryNames: string[]): void {
  for (const directoryName of directoryNames) {
    deleteIfPresent(new Directory(Paths.cache, directoryName));
  }
}

export const deviceFileService: FileService = {
  getFileUri: (path) => getKeptFile(path).uri,
  deleteDirectory: (path) =>
    deleteIfPresent(new Directory(Paths.document, KEPT_DIRECTORY_NAME, path)),
  deleteTransferCache: () =>
    deleteCacheDirectories([DOWNLOAD_DIRECTORY_NAME, UPLOAD_DIRECTORY_NAME]),
  deletePickerCache: () => deleteCacheDirectories(PICKER_DIRECTORY_NAMES),

  async keepFile(sourceUri, path) {
    const keptFile = getKeptFile(path);
    keptFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(keptFile);
    return keptFile.size;
  },

  uploadFile({ path, url, headers, onProgress }) {
    return getKeptFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      headers,
      sessionType: SESSION_TYPE,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(bytesSent / totalBytes),
    });
  },

  async shareRemoteFile({ url, headers, fileName }) {
    const file = getDownloadFile(fileName);
    // On Android, File.downloadFileAsync times out after 10 s of silence, and blocks every other Expo module meanwhile.
    await File.createDownloadTask(url, file, {
      headers,
      sessionType: SESSION_TYPE,
    }).downloadAsync();
    await shareAsync(file.uri);
  },

  async openFile({ bytes, fileName, mime }) {
    const file = getDownloadFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    if (Platform.OS === "android") {
      await startActivityAsync("android.intent.action.VIEW", {
        data: file.contentUri,
        type: mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } else {
      await shareAsync(file.uri, { mimeType: mime });
    }
  },
};
