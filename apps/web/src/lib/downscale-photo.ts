const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.9;

/** Returns a JPEG of at most MAX_SIDE_PX a side, or file itself when the browser cannot decode it. */
export async function downscalePhoto(file: File): Promise<File> {
  // createImageBitmap applies the EXIF orientation, which the new file lacks.
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return file;
  }
  const scale = Math.min(
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
    1
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) {
    return file;
  }
  // JPEG encodes transparent pixels as black, whereas the server makes them white.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: JPEG_QUALITY,
  });
  return new File([blob], file.name, { type: blob.type });
}
