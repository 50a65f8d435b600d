import { expect } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { fillField, getButton, getVisibleText } from "../helpers/actions";
import { createCase, getCaseCard, PROCEDURE } from "../helpers/cases";
import { test } from "../helpers/fixtures";

let owner: Account;
let reviewer: Account;
let reviewerName: string;
let caseId: string;

test.beforeEach(async () => {
  reviewerName = `Reviewer${crypto.randomUUID().slice(0, 8)}`;
  owner = await createVerifiedProvider("Ruth Mwale");
  reviewer = await createVerifiedProvider(reviewerName);
  caseId = (await createCase(owner)).id;
});

test("a review requested on the phone is signed off on the web", async ({
  openPhone,
  openWeb,
}) => {
  const phone = await openPhone(owner, `/cases/${caseId}`);
  await getButton(phone, "Ask for a review").click();
  await phone.getByRole("searchbox").fill(reviewerName);
  await phone.getByRole("button", { name: reviewerName }).click();
  await expect(getVisibleText(phone, "Review requested")).toBeVisible();

  const web = await openWeb(reviewer, "/reviews");
  await web.getByRole("link", { name: PROCEDURE }).click();
  await fillField(web, "Add a comment", "Well judged.");
  await getButton(web, "Send comment").click();
  await getButton(web, "Sign off").click();
  await getButton(
    web.getByRole("dialog", { name: "Sign off this case?" }),
    "Sign off"
  ).click();

  await expect(getVisibleText(phone, "Signed off")).toBeVisible();
  await expect(getVisibleText(phone, "Well judged.")).toBeVisible();
});

test("a reviewer on the phone loses the case when access is withdrawn on the web", async ({
  openPhone,
  openWeb,
}) => {
  const web = await openWeb(owner, `/cases?caseId=${caseId}`);
  await getButton(web, "Ask for a review").click();
  await web
    .getByRole("searchbox", { name: "Search verified Providers" })
    .fill(reviewerName);
  await web.getByRole("button", { name: reviewerName }).click();
  await expect(getButton(web, "Withdraw access")).toBeVisible();
  const phone = await openPhone(reviewer, "/cases");
  await getButton(phone, "1 to review").click();
  await getCaseCard(phone).click();
  await getButton(phone, "Return case").click();

  await getButton(web, "Withdraw access").click();
  await getButton(
    web.getByRole("dialog", { name: "Withdraw access?" }),
    "Withdraw access"
  ).click();
  await expect(getButton(web, "Ask for a review")).toBeVisible();
  await getButton(
    phone.getByRole("dialog", { name: "Return this case?" }),
    "Return case"
  ).click();

  await expect(getVisibleText(phone, "This isn’t available")).toBeVisible();
});
