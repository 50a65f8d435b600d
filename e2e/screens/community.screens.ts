import { createAccount, getSeededAccount } from "../helpers/accounts";
import { fillField, getButton, getVisibleText } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import { searchByName } from "../helpers/groups";

test("search", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("supporter"), "/search");
  await captureLoadedScreen(page, "search", "Cardiac Surgery Forum");
  await searchByName(page, "Users", "mar");
  await captureLoadedScreen(page, "search-users", "Mariam Haddad");
  await searchByName(page, "Organizations", "la");
  await captureLoadedScreen(page, "search-organizations", "Lakeside");
  await searchByName(page, "Organizations", "zzz");
  await captureLoadedScreen(page, "search-no-results", "No results");
  await searchByName(page, "Groups", "car");
  await captureLoadedScreen(page, "search-groups", "Carotid and Aortic Club");
  await getVisibleText(page, "Carotid and Aortic Club").click();
  await captureLoadedScreen(page, "group-private", "This group is private");
});

test("group", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("mentor"), "/groups");
  await captureLoadedScreen(page, "groups", "Wound Care Exchange");
  await page.getByRole("button", { name: "Surgical Skills Lab" }).click();
  await captureLoadedScreen(page, "group", "This month’s drill");
  await page.getByRole("radio", { name: "Members" }).click();
  await captureLoadedScreen(page, "group-members", "Owner");
  await getButton(page, "Group options").click();
  await captureScreen(page, "group-options");
  await getButton(page, "Edit group").click();
  await captureScreen(page, "group-edit");
});

test("group management", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/groups");
  await page.getByRole("button", { name: "Hernia Case Review" }).click();
  await captureLoadedScreen(page, "group-managed", "For Tuesday");
  await getVisibleText(page, "3 join requests").click();
  await captureLoadedScreen(page, "group-join-requests", "Kwame Mensah");
  await getButton(page, "Back").click();
  await getButton(page, "Group options").click();
  await getButton(page, "Manage members").click();
  await getButton(page, "Options for Grace Wanjiru").click();
  await captureScreen(page, "group-member-options");

  await page.goto("/groups/new");
  await fillField(page, "Name", "He");
  await getButton(page, "Create").click();
  await captureLoadedScreen(page, "group-create-invalid", "at least 3");
});

test("organization", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("mentor"), "/groups");
  await page.getByRole("radio", { name: "Organizations" }).click();
  await captureLoadedScreen(page, "organizations", "Admin");
  await page
    .getByRole("button", { name: "Lakeside Teaching Hospital" })
    .click();
  await captureLoadedScreen(page, "organization", "Applications for");
  await getButton(page, "Publish").click();
  await captureScreen(page, "composer-organization");
  await page.getByRole("button", { name: "Publish as" }).click();
  await captureLoadedScreen(page, "composer-targets", "Wound Care Exchange");
});

test("mentors", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/mentors");
  await captureLoadedScreen(page, "mentors", "Anna Müller");
  await getButton(page, "Filters").click();
  await getButton(page, "Specialty: Choose").click();
  await page.getByRole("radio", { name: "Breast surgery" }).click();
  await captureScreen(page, "mentor-filters");
  await getButton(page, "Show mentors").click();
  await captureLoadedScreen(page, "mentors-empty", "No mentors match");
  await getButton(page, "Offer to mentor").click();
  await captureLoadedScreen(page, "profile-mentoring", "English");
});

test("first group", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/groups"
  );
  await captureLoadedScreen(page, "groups-empty", "Surgical Skills Lab");
  await getButton(page, "Back").click();
  await captureLoadedScreen(page, "feed-suggestions", "Surgical Skills Lab");
  await getButton(page, "Join Surgical Skills Lab").click();
  await captureLoadedScreen(page, "feed-group-post", "This month’s drill");
});
