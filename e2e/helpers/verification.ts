import { expect, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import { createAccount } from "./accounts";
import { chooseFiles, fillField, getButton } from "./actions";
import { createPdf } from "./files";

/** Creates a Provider with a pending request, and returns the account with the request's id. */
export async function createApplicant(
  legalName: string,
  licenceNumber: string = crypto.randomUUID().slice(0, 8)
) {
  const account = await createAccount({ displayName: legalName });
  const { name, buffer } = await createPdf("Licence.pdf");
  const file = new File([buffer], name);
  const formData = new FormData();
  formData.set("file", file);
  const document = await readData(
    account.api.POST("/media", {
      body: { file },
      bodySerializer: () => formData,
    })
  );
  const request = await readData(
    account.api.POST("/verification-requests", {
      body: {
        legalName,
        licenceNumber,
        profession: "clinical_officer",
        specialty: "General surgery",
        country: "MW",
        documentKey: document.key,
      },
    })
  );
  return { ...account, requestId: request.id };
}

async function chooseOption(
  page: Page,
  label: string,
  option: string
): Promise<void> {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("searchbox").fill(option);
  await page.getByRole("radio", { name: option, exact: true }).click();
}

export async function fillVerificationForm(
  page: Page,
  npi: string
): Promise<void> {
  await fillField(page, "Legal name", "Daniel Okafor");
  await chooseOption(page, "Profession", "Surgeon");
  await chooseOption(page, "Specialty", "Urology");
  await chooseOption(page, "Country of licence", "United States");
  await fillField(page, "NPI", npi);
  await attachLicence(page);
}

export async function attachLicence(page: Page): Promise<void> {
  await getButton(page, "Add your licence").click();
  await chooseFiles(page, "PDF", await createPdf("Licence.pdf"));
  await expect(getButton(page, "Remove Licence.pdf")).toBeVisible();
}
