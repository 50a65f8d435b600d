import { expect } from "@playwright/test";
import { getSeededAccount } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";

test("redaction", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/posts/new"
  );
  await fillField(page, "Your post", "Day five. Would you remove these?");
  await chooseFiles(page, "Gallery", await createPhoto({ height: 1200 }));

  await getButton(page, "Cover parts of photo 1").click();
  await page
    .getByRole("group", { name: "Photo" })
    .click({ position: { x: 100, y: 100 } });
  await getButton(page, "Add a box").click();
  await getButton(page, "Move right").click();
  await expect(page.getByRole("radio")).toHaveCount(2);
  await captureScreen(page, "redaction");

  await getButton(page, "Save photo").click();
  await page.getByRole("switch", { name: "Clinical post" }).click();
  await page.getByRole("checkbox", { name: "has consented" }).click();
  await captureScreen(page, "composer-clinical");
});

test("clinical post", async ({ openPhone }) => {
  const { userId } = await getSeededAccount("priya");
  const page = await openPhone(
    await getSeededAccount("provider"),
    `/users/${userId}`
  );
  await page.getByRole("button", { name: "Forearm laceration" }).click();
  await expect(getButton(page, "Comment options").first()).toBeVisible();
  await captureScreen(page, "post-clinical");
});
