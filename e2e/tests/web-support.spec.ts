import { expect } from "@playwright/test";
import { createStaffAccount } from "../helpers/accounts";
import { fillField, getButton } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { createTicket } from "../helpers/support";

test("the open ticket shows a reply that arrives later", async ({
  openWeb,
}) => {
  const { member, ticket } = await createTicket();
  const page = await openWeb(await createStaffAccount(), "/staff/support");
  await expect(page.getByRole("heading", { name: "Support" })).toBeVisible();
  await page.clock.install();
  const ticketResponse = page.waitForResponse(
    `**/support-tickets/${ticket.id}`
  );
  await page.goto(`/staff/support?id=${ticket.id}`);
  await ticketResponse;
  await member.api.POST("/support-tickets/{ticket_id}/replies", {
    params: { path: { ticket_id: ticket.id } },
    body: { clientId: crypto.randomUUID(), text: "It is a private group." },
  });

  await expect(async () => {
    await page.clock.fastForward("01:00");
    await expect(page.getByRole("list", { name: "Messages" })).toContainText(
      "It is a private group.",
      { timeout: 3000 }
    );
  }).toPass({ timeout: 15_000 });
});

test("signing out asks before it discards a reply", async ({ openWeb }) => {
  const { ticket } = await createTicket();
  const page = await openWeb(
    await createStaffAccount(),
    `/staff/support?id=${ticket.id}`
  );
  await fillField(page, "Reply", "Open the group first.");

  await page.getByRole("button", { name: "Account:" }).click();
  await page.getByRole("menuitem", { name: "Sign out" }).click();
  await getButton(page, "Discard").click();

  await expect(getButton(page, "Sign in")).toBeVisible();
});
