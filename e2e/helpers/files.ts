import { randomBytes } from "node:crypto";
import { PDFDocument } from "pdf-lib";
import sharp from "sharp";

const BYTES_PER_MB = 1024 * 1024;

export async function createPhoto({
  width = 1200,
  height = 800,
  orientation = 1,
} = {}) {
  const drawing = `<svg viewBox="0 0 120 80" width="${width}" height="${height}" preserveAspectRatio="none">
    <rect width="120" height="80" fill="#3F7480"/><rect x="18" y="14" width="84" height="52" rx="6" fill="#ECC4A4"/>
    <path d="M26 40H94" stroke="#B9705E"/><path d="M32 40H92" stroke="#22305C" stroke-width="12" stroke-dasharray="1 8"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(drawing))
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export async function createPdf(name: string, sizeMb = 0) {
  const document = await PDFDocument.create();
  document.addPage().drawText(name, { x: 60, y: 760 });
  await document.attach(randomBytes(sizeMb * BYTES_PER_MB), "padding");
  return {
    name,
    mimeType: "application/pdf",
    buffer: Buffer.from(await document.save()),
  };
}
