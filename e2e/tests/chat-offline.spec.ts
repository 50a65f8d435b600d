import { expect } from "@playwright/test";
import { type Account, createAccount } from "../helpers/accounts";
import { getButton, getVisibleText, openTab } from "../helpers/actions";
import {
  attachFile,
  createChatPath,
  deleteMessage,
  expectSent,
  getChatItem,
  sendMessage,
  submitMessage,
} from "../helpers/chat";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import {
  failRequests,
  restartOffline,
  restoreRequests,
} from "../helpers/network";
import { createPost } from "../helpers/posts";
import { waitUntilSaved } from "../helpers/storage";

let sender: Account;
let recipient: Account;
let chatPath: string;

test.beforeEach(async () => {
  sender = await createAccount({ displayName: "Chikondi Banda" });
  recipient = await createAccount({ displayName: "Ruth Mwale" });
  chatPath = await createChatPath(sender, recipient);
});

test("acceptance 5: a text shows Sending in airplane mode, and Sent when the connection returns", async ({
  openPhone,
}) => {
  const page = await openPhone(sender, chatPath);
  await sendMessage(page, "Boarding now");
  await page.context().setOffline(true);

  await submitMessage(page, "I’ll read them tonight");
  await expect(
    getVisibleText(page, "You’re offline. Messages will send later.")
  ).toBeVisible();
  await expect(getChatItem(page, "I’ll read them tonight")).toContainText(
    "Sending"
  );
  await page.context().setOffline(false);

  await expectSent(page, "I’ll read them tonight");
});

test("the outbox keeps a text and a photo across a restart", async ({
  openPhone,
}) => {
  const page = await openPhone(sender, chatPath);
  await waitUntilSaved(page, "query-cache", "Ruth Mwale");
  await restartOffline(page);
  await attachFile(page, "Gallery", await createPhoto());
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await submitMessage(page, "Is this spacing better?");
  await submitMessage(page, "No hurry");
  await waitUntilSaved(page, "message-outbox", "No hurry");

  await page.reload();
  await expect(getChatItem(page, "No hurry")).toContainText("Sending");
  await restoreRequests(page);

  await expectSent(page, "No hurry");
  await expect(
    getChatItem(page, "Is this spacing better?").locator("img")
  ).toHaveJSProperty("naturalWidth", 720);
});

test("a cold start offline shows the saved feed and chats", async ({
  openPhone,
}) => {
  await createPost(sender, "A saved post");
  const page = await openPhone(sender);
  await openTab(page, "Chats");
  await getChatItem(page, "Ruth Mwale").click();
  await sendMessage(page, "An earlier message");
  await sendMessage(page, "The latest message");
  await getButton(page, "Back").click();
  await openTab(page, "Feed");
  await waitUntilSaved(page, "query-cache", "The latest message");

  await restartOffline(page);

  await expect(getVisibleText(page, "You’re offline.")).toBeVisible();
  await expect(page.getByRole("article")).toContainText("A saved post");
  await openTab(page, "Chats");
  await getChatItem(page, "You: The latest message").click();
  await expect(getChatItem(page, "An earlier message")).toBeVisible();
});

test("a phone whose clock is 5 minutes fast catches up on what changed while it was offline", async ({
  openPhone,
}) => {
  const senderPage = await openPhone(sender, chatPath);
  const recipientPage = await openPhone(recipient, chatPath);
  await recipientPage.clock.setSystemTime(Date.now() + 5 * 60_000);
  await sendMessage(senderPage, "Theatre 1");
  await sendMessage(senderPage, "At eight");
  await waitUntilSaved(recipientPage, "query-cache", "At eight");
  await restartOffline(recipientPage);
  await deleteMessage(senderPage, "Theatre 1");
  await sendMessage(senderPage, "Theatre 2");
  await expect(getChatItem(recipientPage, "Theatre 1")).toBeVisible();

  await restoreRequests(recipientPage);

  await expect(getChatItem(recipientPage, "Theatre 2")).toBeVisible();
  await expect(getVisibleText(recipientPage, "Message removed")).toBeVisible();
});

test("Retry sends a message whose upload failed", async ({ openPhone }) => {
  const page = await openPhone(sender, chatPath);
  await failRequests(page, "/media");
  await attachFile(page, "Gallery", await createPhoto());
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await submitMessage(page, "Second attempt");
  await expect(getChatItem(page, "Failed · Retry")).toBeVisible();
  await restoreRequests(page);

  await getChatItem(page, "Failed · Retry").click();

  await expectSent(page, "Second attempt");
});
