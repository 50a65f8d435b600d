export interface FileUpload {
  headers: Record<string, string>;
  onProgress(fraction: number): void;
  path: string;
  url: string;
}

interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  fileName: string;
  mime: string;
}

/** A path is relative to the app's own directory, whose absolute location changes with each iOS update. */
export interface FileService {
  /** Deletes a directory of kept files, if it exists. */
  deleteDirectory(path: string): void;
  /** Deletes the pickers' copies, which hold the original pixels and metadata. */
  deletePickerCache(): void;
  /** Deletes downloaded files, and the copies that interrupted uploads left. */
  deleteTransferCache(): void;
  getFileUri(path: string): string;
  /** Moves a picker's temporary file to where the system does not evict it, and returns its size in bytes. */
  keepFile(sourceUri: string, path: string): Promise<number>;
  /** Shows the file in the system's viewer. */
  openFile(file: DownloadedFile): Promise<void>;
  /** Downloads a file of any size straight to disk, and offers it in the share sheet. */
  shareRemoteFile(file: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
  }): Promise<void>;
  /** Posts a kept file as the multipart field "file". Rejects only when no response arrives. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}
