import { getSeededAccount } from "../helpers/accounts";
import { openTab } from "../helpers/actions";
import { captureLoadedScreen } from "../helpers/capture";
import { getChatItem } from "../helpers/chat";
import { test } from "../helpers/fixtures";
import { stallRequests } from "../helpers/network";

const AUTHORS = [
  { script: "arabic", login: "ahmad", postText: "نبدأ الأسبوع" },
  { script: "chinese", login: "xiaoming", postText: "本周我们" },
];

for (const { script, login, postText } of AUTHORS) {
  test(`${script} profile`, async ({ openPhone }) => {
    const { userId } = await getSeededAccount(login);
    const page = await openPhone(
      await getSeededAccount("provider"),
      `/users/${userId}`
    );
    await captureLoadedScreen(page, `profile-${script}`, postText);

    await page.getByRole("button", { name: postText }).click();
    await captureLoadedScreen(page, `post-${script}`, "Comments");
  });
}

test("chinese messages", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/chats");
  await stallRequests(page, "/conversations/*/read");
  await getChatItem(page, "Journal club").click();
  await captureLoadedScreen(page, "chat-chinese", "我来负责");
});

test("menu with a long name", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("maria"));
  await openTab(page, "Menu");
  await captureLoadedScreen(page, "menu-long-name", "Support Center");
});
