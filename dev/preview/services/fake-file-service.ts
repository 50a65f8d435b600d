import { del, entries, set } from "idb-keyval";
import type { FileService, FileUpload } from "@/services/file-service";

function sendMultipart(
  blob: Blob,
  { path, url, headers, onProgress }: FileUpload
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append("file", blob, path.split("/").at(-1));
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = (event) =>
      onProgress(event.loaded / event.total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} got no response`));
    request.send(form);
  });
}

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Keeps files in IndexedDB, so that they survive a reload as they survive a restart on a phone. */
export async function createFakeFileService(): Promise<FileService> {
  const urisByPath = new Map(
    (await entries<string, Blob>()).map(([path, blob]) => [
      path,
      URL.createObjectURL(blob),
    ])
  );
  const getFileUri = (path: string) => urisByPath.get(path) ?? "";

  return {
    getFileUri,
    async keepFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(path, blob);
      urisByPath.set(path, URL.createObjectURL(blob));
      return blob.size;
    },
    async uploadFile(upload) {
      return sendMultipart(
        await (await fetch(getFileUri(upload.path))).blob(),
        upload
      );
    },
    deleteDirectory(directoryPath) {
      for (const path of urisByPath.keys()) {
        if (path.startsWith(`${directoryPath}/`)) {
          del(path);
        }
      }
    },
    openFile: ({ bytes, fileName, mime }) =>
      Promise.resolve(saveBlob(new Blob([bytes], { type: mime }), fileName)),
    async shareRemoteFile({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      saveBlob(await response.blob(), fileName);
    },
    // The browser manages its own downloads and picked files.
    deleteTransferCache: () => undefined,
    deletePickerCache: () => undefined,
  };
}
