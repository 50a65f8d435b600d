import { expect } from "@playwright/test";
import { createAccount, createVerifiedProvider } from "../helpers/accounts";
import { getButton, openTab } from "../helpers/actions";
import { test } from "../helpers/fixtures";

const LOCAL_TIME_PATTERN = /\d\d:\d\d local/;
const INTRODUCTION_PATTERN = /^Hello Sigrún Jónsdóttir, I’m Ruth Mwale/;

test("a mentor who is found by language can be asked for mentoring", async ({
  openPhone,
}) => {
  const mentor = await createVerifiedProvider("Sigrún Jónsdóttir");
  const mentorPage = await openPhone(mentor, "/profile/edit");
  await mentorPage.getByRole("switch", { name: "Open to mentoring" }).click();
  await getButton(mentorPage, "Languages (optional):  Add a language").click();
  await mentorPage.getByRole("searchbox").fill("icel");
  await mentorPage.getByRole("radio", { name: "Icelandic" }).click();
  await getButton(mentorPage, "Save").click();
  await expect(getButton(mentorPage, "Write a post")).toBeVisible();
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" })
  );

  await openTab(page, "Search");
  await page.getByRole("button", { name: "Find a mentor" }).click();
  await getButton(page, "Filters").click();
  await getButton(page, "Language: Choose").click();
  await page.getByRole("searchbox").fill("icel");
  await page.getByRole("radio", { name: "Icelandic" }).click();
  await getButton(page, "Show mentors").click();
  await expect(page.getByRole("article")).toHaveText([LOCAL_TIME_PATTERN]);
  await getButton(page, "Ask for mentoring from Sigrún Jónsdóttir").click();

  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
    INTRODUCTION_PATTERN
  );
});
