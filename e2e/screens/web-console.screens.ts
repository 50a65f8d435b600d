import { expect } from "@playwright/test";
import { getSeededCredentials } from "../../dev/logins";
import {
  createStaffAccount,
  createVerifiedProvider,
} from "../helpers/accounts";
import { fillField, getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("verification queue", async ({ openWeb }) => {
  const page = await openWeb(
    getSeededCredentials("staff"),
    "/staff/verifications"
  );
  const licencePage = page
    .getByLabel("Licence document")
    .locator("canvas, img");
  await expect(licencePage).toBeVisible();
  await captureScreen(page, "verifications");

  await page.getByRole("button", { name: "Farah Rahman" }).click();
  await expect(page.getByAltText("Photo of the licence")).toBeVisible();
  await page.keyboard.type("tz");
  await captureScreen(page, "verifications-photo");

  await page.getByRole("button", { name: "Peter Otieno" }).click();
  await expect(page.getByText("The same number")).toBeVisible();
  await expect(licencePage).toBeVisible();
  await getButton(page, "Reject with reason").click();
  await captureScreen(page, "verifications-reject");
  await getButton(page, "Cancel").click();

  await page.getByRole("radio", { name: "Verified" }).click();
  await expect(getButton(page, "Revoke verification")).toBeVisible();
  await expect(licencePage).toBeVisible();
  await captureScreen(page, "verifications-verified");

  await page.getByRole("searchbox").fill("nobody");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "verifications-empty");
});

test("console reports", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("staff"), "/staff/reports");
  await expect(page.getByAltText("Reported photo")).toBeVisible();
  await captureScreen(page, "staff-reports");
  await getButton(page, "Suspend member").click();
  await captureScreen(page, "staff-reports-suspend");
  await getButton(page, "Cancel").click();

  await page.getByRole("radio", { name: "Decided" }).click();
  await expect(page.getByText("only while its report is open")).toBeVisible();
  await captureScreen(page, "staff-reports-decided");
});

test("console members and audit log", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("staff"), "/staff/members");
  await expect(page.getByRole("table", { name: "Members" })).toBeVisible();
  await captureScreen(page, "staff-members");
  await page.getByRole("searchbox").fill("zzz");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "staff-members-empty");

  await page.getByRole("link", { name: "Audit log" }).click();
  await expect(page.getByRole("table", { name: "Audit events" })).toBeVisible();
  await captureScreen(page, "staff-audit-log");
});

test("support queue", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("staff"), "/staff/support");
  await expect(getButton(page, "Send reply")).toBeVisible();
  await captureScreen(page, "support");
});

test("organizations in the staff console", async ({ openWeb }) => {
  const page = await openWeb(
    getSeededCredentials("staff"),
    "/staff/organizations"
  );
  await expect(page.getByText("Open Theatre Fund").first()).toBeVisible();
  await captureScreen(page, "organizations");
  await getButton(page, "Edit Lakeside Teaching Hospital").click();
  await captureScreen(page, "organization-edit");
  await getButton(page, "Cancel").click();
  await getButton(page, "2 admins").click();
  await page.getByRole("dialog").getByRole("searchbox").fill("mar");
  await expect(page.getByText("Mariam Haddad").first()).toBeVisible();
  await captureScreen(page, "organization-admins");
  await getButton(page, "Close").click();
  await page.getByRole("radio", { name: "Groups without an owner" }).click();
  await expect(
    page.getByText("Theatre Equipment Repair").first()
  ).toBeVisible();
  await captureScreen(page, "ownerless-groups");
});

test("legal holds", async ({ openWeb }) => {
  const member = await createVerifiedProvider("Ruth Mwale");
  const page = await openWeb(await createStaffAccount(), "/staff/legal-holds");
  await expect(page.getByText("No legal holds")).toBeVisible();
  await captureScreen(page, "legal-holds-empty");

  await getButton(page, "New hold").click();
  await fillField(page, "Member’s email", member.email);
  await fillField(page, "Reason", "Medical council inquiry 14/2027");
  await captureScreen(page, "legal-holds-new");
  await getButton(page, "Set hold").click();
  await expect(getButton(page, "Release")).toBeVisible();
  await captureScreen(page, "legal-holds");
});
