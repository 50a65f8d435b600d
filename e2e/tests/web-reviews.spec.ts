import { expect } from "@playwright/test";
import { createVerifiedProvider } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { createCase, PROCEDURE } from "../helpers/cases";
import { test } from "../helpers/fixtures";

const PAGE_SIZE = 20;

test("opening a review keeps the page history", async ({ openWeb }) => {
  const owner = await createVerifiedProvider("Ruth Mwale");
  const reviewer = await createVerifiedProvider("Kenji Sato");
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await owner.api.PUT("/cases/{case_id}/review", {
      params: { path: { case_id: (await createCase(owner)).id } },
      body: { reviewerId: reviewer.userId },
    });
  }
  const page = await openWeb(reviewer, "/reviews");
  await getButton(page, "Next").click();
  const reviewLinks = page.getByRole("link", { name: PROCEDURE });
  await expect(reviewLinks).toHaveCount(1);

  await reviewLinks.click();
  await getButton(
    page.getByRole("dialog", { name: PROCEDURE }),
    "Close"
  ).click();

  await expect(page.getByText("Page 2")).toBeVisible();
});
