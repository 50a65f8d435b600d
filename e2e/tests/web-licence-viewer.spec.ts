import { expect } from "@playwright/test";
import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
  setFontAndSize,
  showText,
} from "pdf-lib";
import { createStaffAccount } from "../helpers/accounts";
import { test } from "../helpers/fixtures";
import { createApplicant } from "../helpers/verification";

/** The font is not embedded, and its encoding is a predefined CMap. */
async function createChinesePdf(text: string): Promise<Buffer> {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const font = document.context.obj({
    Type: "Font",
    Subtype: "Type0",
    BaseFont: "STSong-Light",
    Encoding: "UniGB-UCS2-H",
    DescendantFonts: [
      {
        Type: "Font",
        Subtype: "CIDFontType0",
        BaseFont: "STSong-Light",
        CIDSystemInfo: {
          Registry: PDFString.of("Adobe"),
          Ordering: PDFString.of("GB1"),
          Supplement: 2,
        },
        FontDescriptor: {
          Type: "FontDescriptor",
          FontName: "STSong-Light",
          Flags: 6,
        },
      },
    ],
  });
  page.node.setFontDictionary(
    PDFName.of("F1"),
    document.context.register(font)
  );
  page.pushOperators(
    beginText(),
    setFontAndSize("F1", 36),
    moveText(60, 700),
    showText(
      PDFHexString.of(Buffer.from(text, "utf16le").swap16().toString("hex"))
    ),
    endText()
  );
  return Buffer.from(await document.save());
}

function hasDarkPixelOnWhite(canvas: HTMLCanvasElement): boolean {
  const image = canvas
    .getContext("2d")
    ?.getImageData(0, 0, canvas.width, canvas.height);
  // An unpainted canvas is all zeros, so the page's corner must be white.
  return image?.data[0] === 255 && image.data.includes(0);
}

test("a licence that uses a predefined CMap shows its text", async ({
  openWeb,
}) => {
  const applicant = await createApplicant("Cai Wen");
  const page = await openWeb(await createStaffAccount(), "/staff/members");
  await expect(page.getByRole("heading", { name: "Members" })).toBeVisible();
  // The Latin letters also render on a machine without Chinese fonts.
  const body = await createChinesePdf("医师执业证书 MD");
  await page.route("**/api/v1/media/*", (route) =>
    route.fulfill({ body, contentType: "application/pdf" })
  );

  await page.goto(`/staff/verifications?id=${applicant.requestId}`);

  const canvas = page.getByLabel("Licence document").locator("canvas");
  await expect.poll(() => canvas.evaluate(hasDarkPixelOnWhite)).toBe(true);
});
