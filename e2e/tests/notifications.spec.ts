import { expect } from "@playwright/test";
import { readData } from "@sutura/api/client";
import { type Account, createAccount, followUser } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";

async function addFollower(account: Account) {
  const follower = await createAccount({ displayName: "Hugo Banda" });
  await followUser(follower, account);
}

test("the bell is marked from a notification's arrival until it is seen", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  const page = await openPhone(account);
  await expect(getVisibleText(page, "Your feed starts here")).toBeVisible();

  await addFollower(account);
  await getButton(page, "Notifications, 1 unread").click();
  await expect(getVisibleText(page, "Started following you")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("a notification opens its screen", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  await addFollower(account);
  const page = await openPhone(account, "/notifications");

  await getVisibleText(page, "Started following you").click();

  await expect(page.getByRole("heading", { name: "Hugo Banda" })).toBeVisible();
});

test("a tapped push opens its chat from a cold start", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  const sender = await createAccount({ displayName: "Hugo Banda" });
  const conversation = await readData(
    sender.api.POST("/conversations", { body: { memberIds: [account.userId] } })
  );

  const page = await openPhone(
    account,
    `/?kind=message&targetId=${conversation.id}`
  );

  await expect(getVisibleText(page, "Hugo Banda").first()).toBeVisible();
  await expect(page).toHaveURL(`/chats/${conversation.id}`);
});

test("a notification setting is saved to the account", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  const page = await openPhone(account, "/notifications/settings");

  await page.getByRole("switch", { name: "New messages" }).click();

  await expect
    .poll(() => readData(account.api.GET("/me")))
    .toMatchObject({
      isMessagePushEnabled: false,
      isReminderPushEnabled: true,
    });
});
