import { expect, type Locator, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import type { Account } from "./accounts";
import { chooseFiles, fillField, getButton } from "./actions";

/** Creates a direct chat for one member or a group chat for several, and returns its path in the phone app. */
export async function createChatPath(
  creator: Account,
  ...members: Account[]
): Promise<string> {
  const conversation = await readData(
    creator.api.POST("/conversations", {
      body: {
        memberIds: members.map(({ userId }) => userId),
        title: "Cleft team",
      },
    })
  );
  return `/chats/${conversation.id}`;
}

/** Finds a message's bubble, or a row of the chats list. */
export function getChatItem(page: Page, text: string | RegExp): Locator {
  return page.getByRole("button", { name: text });
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await fillField(page, "Message", text);
  await getButton(page, "Send").click();
}

export async function expectSent(page: Page, text: string): Promise<void> {
  await expect(
    getChatItem(page, text).getByRole("img", { name: "Sent" })
  ).toBeVisible();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await submitMessage(page, text);
  await expectSent(page, text);
}

export async function attachFile(
  page: Page,
  source: "Gallery" | "PDF",
  file: Parameters<typeof chooseFiles>[2]
): Promise<void> {
  await getButton(page, "Attach").click();
  await chooseFiles(page, source, file);
}

export async function deleteMessage(page: Page, text: string): Promise<void> {
  await getChatItem(page, text).click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete message").click();
}
