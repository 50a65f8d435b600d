/** Replaces the characters that a multipart header, or a file URI on Android, cannot hold. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/["#%/?\\[\]^`{|}<>]/g, "_");
}
