import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import {
  attachFile,
  createChatPath,
  getChatItem,
  submitMessage,
} from "../helpers/chat";
import { createPdf, createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import {
  failRequests,
  restartOffline,
  stallRequests,
} from "../helpers/network";
import { waitUntilSaved } from "../helpers/storage";

test("chats", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/chats");
  // The seeded messages stay unread for the other screenshots.
  await stallRequests(page, "/conversations/*/read");
  await expect(getChatItem(page, "Kenji Sato")).toBeVisible();
  await captureScreen(page, "chats");

  await getChatItem(page, "Kenji Sato").click();
  await expect(
    getChatItem(page, "Is this spacing better?").locator("img")
  ).toBeVisible();
  await captureScreen(page, "chat-direct");
  await getChatItem(page, "Much better").click();
  await captureScreen(page, "chat-message-options");
  await getButton(page, "Close").click();
  await getButton(page, "Chat details").click();
  await captureScreen(page, "chat-details-direct");
});

test("group chat", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/chats");
  await stallRequests(page, "/conversations/*/read");
  await getChatItem(page, "Cleft outreach team").click();
  await expect(getChatItem(page, "paediatric tubes")).toBeVisible();
  await captureScreen(page, "chat-group");

  await getButton(page, "Chat details").click();
  await captureLoadedScreen(page, "chat-details-group", "Owner");
});

test("new chat", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/chats/new"
  );
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(2).click();
  await captureScreen(page, "chat-new");

  await getButton(page, "Start group chat").click();
  await getButton(page, "Create chat").click();
  await captureScreen(page, "chat-new-title");
});

test("first chat", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  const page = await openPhone(account, "/chats");
  await captureLoadedScreen(page, "chats-empty", "No chats yet");

  const peer = await createAccount({
    displayName: "Chikondi Banda",
    timezone: "Africa/Blantyre",
  });
  await page.goto(await createChatPath(account, peer));
  await attachFile(page, "Gallery", await createPhoto());
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await captureScreen(page, "chat-attachment");
});

test("unsent messages", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/chats");
  await failRequests(page, "/media");
  await getChatItem(page, "Mariam Haddad").click();
  await attachFile(page, "PDF", await createPdf("Our checklist.pdf"));
  await getButton(page, "Send").click();
  await waitUntilSaved(page, "message-outbox", "internal_error");
  await restartOffline(page);
  await submitMessage(page, "I’ll try it on tomorrow’s list");
  await captureScreen(page, "chat-offline");

  await page.goto("/chats");
  await captureLoadedScreen(page, "chats-offline", "You’re offline.");
});
