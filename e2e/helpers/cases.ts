import type { Locator, Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import type { Account } from "./accounts";

type CaseLog = Schemas["CaseResponse"];

export const PROCEDURE = "Open appendicectomy";

export function createCase(
  owner: Account,
  fields: Partial<Schemas["CaseCreateRequest"]> = {}
): Promise<CaseLog> {
  return readData(
    owner.api.POST("/cases", {
      body: {
        clientId: crypto.randomUUID(),
        date: "2026-01-08",
        procedure: PROCEDURE,
        role: "primary",
        outcome: "uncomplicated",
        ...fields,
      },
    })
  );
}

export async function editCaseNotes(
  owner: Account,
  caseLog: CaseLog,
  notes: string
): Promise<void> {
  await owner.api.PUT("/cases/{case_id}", {
    params: { path: { case_id: caseLog.id } },
    body: { ...caseLog, notes },
  });
}

export async function listCases(owner: Account): Promise<CaseLog[]> {
  return (await readData(owner.api.GET("/cases"))).items;
}

/** A card's name starts with its date, unlike a suggestion of the same procedure. */
export function getCaseCard(page: Page, procedure = PROCEDURE): Locator {
  return page.getByRole("button", { name: new RegExp(`^\\d.*${procedure}`) });
}
