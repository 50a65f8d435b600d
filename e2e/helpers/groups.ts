import type { Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import type { Account } from "./accounts";

/** Returns the path of the new group's screen. */
export async function createGroup(
  owner: Account,
  body: Schemas["GroupCreateRequest"],
  members: Account[] = []
): Promise<string> {
  const group = await readData(owner.api.POST("/groups", { body }));
  for (const member of members) {
    await member.api.PUT("/groups/{group_id}/membership", {
      params: { path: { group_id: group.id } },
    });
  }
  return `/groups/${group.id}`;
}

/** Runs a search on the Search tab. */
export async function searchByName(
  page: Page,
  segment: "Users" | "Groups" | "Organizations",
  text: string
): Promise<void> {
  await page.getByRole("radio", { name: segment }).click();
  await page.getByRole("searchbox").fill(text);
}
