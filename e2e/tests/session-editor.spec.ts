import { expect } from "@playwright/test";
import { getButton, getVisibleText } from "../helpers/actions";
import { fillDateField } from "../helpers/date-picker";
import { test } from "../helpers/fixtures";
import { abortRequests } from "../helpers/network";
import {
  createHost,
  createSession,
  fillSessionForm,
  NEW_YORK_DEVICE,
} from "../helpers/sessions";

test("an overlapping session is saved only after a warning", async ({
  openPhone,
}) => {
  const host = await createHost();
  await createSession(host, { startAt: "2099-01-12T00:00:00Z" });
  const page = await openPhone(host, "/sessions/new");
  await fillSessionForm(page, "2099-01-12", "09:30");

  await getButton(page, "Schedule session").click();
  await expect(
    page.getByRole("dialog", { name: "This time overlaps" })
  ).toContainText("Hernia case review");
  await getButton(page, "Save anyway").click();

  await expect(
    page.getByRole("heading", { name: "Thyroid teaching" })
  ).toBeVisible();
});

test("a start in the profile zone's DST gap is refused", async ({
  openPhone,
}) => {
  const page = await openPhone(
    await createHost("America/New_York"),
    "/sessions/new",
    NEW_YORK_DEVICE
  );
  await fillSessionForm(page, "2099-03-08", "02:30");

  await getButton(page, "Schedule session").click();

  await expect(page.getByRole("alert").first()).toContainText(
    "This time doesn’t exist in New York"
  );
});

test("the editor disables scheduling once the server is unreachable", async ({
  openPhone,
}) => {
  const page = await openPhone(await createHost(), "/sessions/new");
  await fillSessionForm(page, "2099-01-12", "09:00");

  await abortRequests(page);
  await getButton(page, "Schedule session").click();

  await expect(getVisibleText(page, "Reconnect to schedule.")).toBeVisible();
  await expect(getButton(page, "Schedule session")).toBeDisabled();
});

test("a refused past start can be corrected without retyping", async ({
  openPhone,
}) => {
  const page = await openPhone(await createHost(), "/sessions/new");
  await fillSessionForm(page, "2020-01-12", "09:00");
  await getButton(page, "Schedule session").click();
  await expect(page.getByRole("alert").first()).toHaveText(
    "Choose a start time in the future."
  );

  await fillDateField(page, "Date", "2099-01-12");
  await getButton(page, "Schedule session").click();

  await expect(
    page.getByRole("heading", { name: "Thyroid teaching" })
  ).toBeVisible();
});
