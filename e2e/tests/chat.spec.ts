import { stat } from "node:fs/promises";
import { expect } from "@playwright/test";
import { type Account, createAccount, followUser } from "../helpers/accounts";
import { fillField, getButton, getVisibleText } from "../helpers/actions";
import {
  attachFile,
  createChatPath,
  deleteMessage,
  expectSent,
  getChatItem,
  sendMessage,
  submitMessage,
} from "../helpers/chat";
import { createPdf } from "../helpers/files";
import { test } from "../helpers/fixtures";

let sender: Account;
let recipient: Account;

test.beforeEach(async () => {
  sender = await createAccount({ displayName: "Chikondi Banda" });
  recipient = await createAccount({ displayName: "Ruth Mwale" });
});

test("acceptance 4: a PDF of 3 MB reaches the other user and opens", async ({
  openPhone,
}) => {
  const chatPath = await createChatPath(sender, recipient);
  const senderPage = await openPhone(sender, chatPath);
  const recipientPage = await openPhone(recipient, chatPath);
  await expect(getVisibleText(recipientPage, "Say hello")).toBeVisible();
  const pdf = await createPdf("Flap notes.pdf", 3);
  await attachFile(senderPage, "PDF", pdf);

  await getButton(senderPage, "Send").click();

  const bubble = getChatItem(recipientPage, "Flap notes.pdf");
  const download = recipientPage.waitForEvent("download");
  await bubble.click();
  expect((await stat(await (await download).path())).size).toBe(
    pdf.buffer.length
  );
});

test("acceptance 6: a PDF of 25 MB shows the size error and sends nothing", async ({
  openPhone,
}) => {
  const page = await openPhone(sender, await createChatPath(sender, recipient));
  const requestMethods: string[] = [];
  page.on("request", (request) => requestMethods.push(request.method()));

  await attachFile(page, "PDF", await createPdf("Atlas.pdf", 25));

  await expect(
    getVisibleText(page, "PDF files can be up to 20 MB.")
  ).toBeVisible();
  await expect(getButton(page, "Send")).toBeDisabled();
  expect(requestMethods).not.toContain("POST");
});

test("a message from a profile is unread until its chat is opened", async ({
  openPhone,
}) => {
  const recipientPage = await openPhone(recipient, "/chats");
  const senderPage = await openPhone(sender, `/users/${recipient.userId}`);
  await getButton(senderPage, "Message").click();
  await sendMessage(senderPage, "Good morning");
  await sendMessage(senderPage, "Are you operating today?");
  await expect(
    recipientPage.getByRole("tab", { name: "Chats, 2 unread" })
  ).toBeVisible();

  await getChatItem(recipientPage, "Are you operating today? 2 unread").click();
  await expect(getChatItem(recipientPage, "Good morning")).toBeVisible();
  await getButton(recipientPage, "Back").click();

  await expect(
    recipientPage.getByRole("tab", { name: "Chats", exact: true })
  ).toBeVisible();
  await expect(getChatItem(recipientPage, "unread")).toBeHidden();
});

test("a deleted message shows as removed to the other user", async ({
  openPhone,
}) => {
  const chatPath = await createChatPath(sender, recipient);
  const senderPage = await openPhone(sender, chatPath);
  const recipientPage = await openPhone(recipient, chatPath);
  await sendMessage(senderPage, "Wrong chat");
  await expect(getChatItem(recipientPage, "Wrong chat")).toBeVisible();

  await deleteMessage(senderPage, "Wrong chat");

  await expect(getVisibleText(recipientPage, "Message removed")).toBeVisible();
});

test("a record number is removed from a message before it is sent", async ({
  openPhone,
}) => {
  const page = await openPhone(sender, await createChatPath(sender, recipient));
  await submitMessage(page, "Drain removed MRN 4471902");

  await getButton(page, "Remove it and send").click();

  await expectSent(page, "Drain removed");
  await expect(getVisibleText(page, "4471902")).toBeHidden();
});

test("choosing two people makes a titled group chat", async ({ openPhone }) => {
  const thirdMember = await createAccount({ displayName: "Peter Gondwe" });
  await followUser(sender, recipient);
  await followUser(sender, thirdMember);
  const page = await openPhone(sender, "/chats/new");

  await page.getByRole("checkbox", { name: "Ruth Mwale" }).click();
  await page.getByRole("checkbox", { name: "Peter Gondwe" }).click();
  await getButton(page, "Start group chat").click();
  await fillField(page, "Chat name", "Night list");
  await getButton(page, "Create chat").click();
  await sendMessage(page, "Welcome");

  const recipientPage = await openPhone(recipient, "/chats");
  await expect(getChatItem(recipientPage, "Night list")).toContainText(
    "Chikondi: Welcome"
  );
});

test("a removed member loses the open chat", async ({ openPhone }) => {
  const chatPath = await createChatPath(
    sender,
    recipient,
    await createAccount({ displayName: "Peter Gondwe" })
  );
  const recipientPage = await openPhone(recipient, chatPath);
  await expect(getVisibleText(recipientPage, "Say hello")).toBeVisible();
  const ownerPage = await openPhone(sender, `${chatPath}/details`);

  await getButton(ownerPage, "Remove Ruth Mwale").click();
  await getButton(ownerPage, "Remove").click();

  await expect(
    getVisibleText(recipientPage, "This isn’t available")
  ).toBeVisible();
});

test("leaving a group chat takes it off the list", async ({ openPhone }) => {
  await createChatPath(
    sender,
    recipient,
    await createAccount({ displayName: "Peter Gondwe" })
  );
  const page = await openPhone(recipient, "/chats");
  await getChatItem(page, "Cleft team").click();
  await getButton(page, "Chat details").click();

  await getButton(page, "Leave chat").click();
  await getButton(page, "Leave").click();

  await expect(getVisibleText(page, "No chats yet")).toBeVisible();
});
