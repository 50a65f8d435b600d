import { expect, type Locator, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import sharp, { type Region } from "sharp";
import {
  type Account,
  createAccount,
  createVerifiedProvider,
} from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { waitUntilSaved } from "../helpers/storage";

const PHOTO_SIZE = { width: 1600, height: 1000 };
const COVERED_REGION = { left: 410, top: 310, width: 500, height: 400 };
const UNCOVERED_REGION = { left: 940, top: 0, width: 660, height: 1000 };
// Out of 255 per channel. The phone and the server each encode the photo as a JPEG.
const MAX_COMPRESSION_ERROR = 4;

let author: Account;

test.beforeEach(async () => {
  author = await createVerifiedProvider("Chikondi Banda");
});

async function writePhotoPost(page: Page): Promise<Buffer> {
  const photo = await createPhoto(PHOTO_SIZE);
  await fillField(page, "Your post", "Day five. Would you remove these?");
  await chooseFiles(page, "Gallery", photo);
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  return photo.buffer;
}

async function dragOverRegion(
  page: Page,
  { left, top, width, height }: Region
): Promise<void> {
  const canvas = page.getByRole("group", { name: "Photo" });
  await expect(canvas).toBeVisible();
  const scale =
    (await canvas.evaluate((node) => node.clientWidth)) / PHOTO_SIZE.width;
  const movePointer = (x: number, y: number) =>
    canvas.hover({ position: { x: x * scale, y: y * scale } });
  await movePointer(left, top);
  await page.mouse.down();
  await movePointer(left + width / 2, top + height / 2);
  await movePointer(left + width, top + height);
  await page.mouse.up();
}

async function downloadPostedPhoto(): Promise<Buffer> {
  const { items } = await readData(author.api.GET("/feed"));
  const bytes = await readData(
    author.api.GET("/media/{key}", {
      params: { path: { key: items[0]?.media[0]?.key ?? "" } },
      parseAs: "arrayBuffer",
    })
  );
  return Buffer.from(bytes);
}

function decodeRegion(image: Buffer, region: Region): Promise<Buffer> {
  return sharp(image).extract(region).removeAlpha().raw().toBuffer();
}

function getMeanDifference(first: Buffer, second: Buffer): number {
  return (
    first.reduce(
      (total, value, index) =>
        total + Math.abs(value - second.readUInt8(index)),
      0
    ) / first.length
  );
}

async function writeClinicalPost(page: Page): Promise<void> {
  await writePhotoPost(page);
  await page.getByRole("switch", { name: "Clinical post" }).click();
}

/** Returns the post's card. */
async function publishClinicalPost(page: Page): Promise<Locator> {
  await writeClinicalPost(page);
  await page.getByRole("checkbox", { name: "has consented" }).click();
  await getButton(page, "Post").click();
  const card = page.getByRole("article");
  await expect(card).toContainText("Verified Providers only");
  return card;
}

test("a redacted upload differs from the photo only in its black box", async ({
  openPhone,
}) => {
  const page = await openPhone(author, "/posts/new", { deviceScaleFactor: 2 });
  const original = await writePhotoPost(page);

  await getButton(page, "Cover parts of photo 1").click();
  await dragOverRegion(page, COVERED_REGION);
  await getButton(page, "Save photo").click();
  await getButton(page, "Post").click();
  await expect(page.getByRole("article")).toBeVisible();

  const upload = await downloadPostedPhoto();
  expect(await sharp(upload).metadata()).toMatchObject(PHOTO_SIZE);
  const coveredValues = new Set(await decodeRegion(upload, COVERED_REGION));
  expect(Math.max(...coveredValues)).toBeLessThan(MAX_COMPRESSION_ERROR);
  expect(
    getMeanDifference(
      await decodeRegion(upload, UNCOVERED_REGION),
      await decodeRegion(original, UNCOVERED_REGION)
    )
  ).toBeLessThan(MAX_COMPRESSION_ERROR);
});

test("a clinical draft stays clinical after a restart", async ({
  openPhone,
}) => {
  const page = await openPhone(author, "/posts/new");
  await writeClinicalPost(page);
  await waitUntilSaved(page, "drafts", '"isClinical":true');

  await page.reload();

  await expect(
    page.getByRole("switch", { name: "Clinical post" })
  ).toBeChecked();
});

test("a clinical photo is blurred until tapped", async ({ openPhone }) => {
  const card = await publishClinicalPost(await openPhone(author, "/posts/new"));
  await expect(card.locator("img")).toHaveCSS("filter", "blur(60px)");

  await getButton(card, "Reveal photo 1 of 1").click();

  await expect(card.locator("img")).toHaveCSS("filter", "none");
});

test("a Supporter cannot open a clinical post", async ({ openPhone }) => {
  await publishClinicalPost(await openPhone(author, "/posts/new"));
  const { items } = await readData(author.api.GET("/feed"));

  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    `/posts/${items[0]?.id}`
  );

  await expect(getVisibleText(page, "This isn’t available")).toBeVisible();
});
