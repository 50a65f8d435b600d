import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { attachFile, createChatPath, getChatItem } from "../helpers/chat";
import { createPdf } from "../helpers/files";
import { test } from "../helpers/fixtures";

const MAX_DELIVERY_MS = 3000;

test("a PDF of 3 MB shows in the recipient's chat within 3 s", async ({
  openPhone,
}) => {
  const sender = await createAccount({ displayName: "Chikondi Banda" });
  const recipient = await createAccount({ displayName: "Ruth Mwale" });
  const chatPath = await createChatPath(sender, recipient);
  const senderPage = await openPhone(sender, chatPath);
  const recipientPage = await openPhone(recipient, chatPath);
  await expect(getVisibleText(recipientPage, "Say hello")).toBeVisible();
  await attachFile(senderPage, "PDF", await createPdf("Flap notes.pdf", 3));

  await getButton(senderPage, "Send").click();

  await expect(getChatItem(recipientPage, "Flap notes.pdf")).toBeVisible({
    timeout: MAX_DELIVERY_MS,
  });
});
