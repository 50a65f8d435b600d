import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";
import { isProfession } from "@sutura/domain/verification";
import { z } from "zod";

export const NPI_COUNTRY = "US";
export const SUBMISSION_LIMITS = FIELD_LIMITS.VerificationSubmission;

const NPI_PATTERN = /^\d{10}$/;

export const verificationSchema = z
  .object({
    legalName: buildTextSchema(
      SUBMISSION_LIMITS.legalName,
      "Enter the name on your licence."
    ),
    profession: z.string().refine(isProfession, "Choose your profession."),
    specialty: z.string().min(1, "Choose your specialty."),
    country: z.string().min(1, "Choose the country that licensed you."),
    npi: z.string().overwrite((npi) => npi.replace(/[\s-]/g, "")),
    licenceNumber: buildTextSchema({
      maxLength: SUBMISSION_LIMITS.licenceNumber.maxLength,
    }),
  })
  // The NPI field is hidden for other countries, and may still hold text.
  .overwrite((values) =>
    values.country === NPI_COUNTRY ? values : { ...values, npi: "" }
  )
  .refine(({ npi }) => npi === "" || NPI_PATTERN.test(npi), {
    path: ["npi"],
    message: "An NPI has 10 digits.",
  })
  .superRefine(({ country, npi, licenceNumber }, context) => {
    if (!(npi || licenceNumber)) {
      context.addIssue({
        code: "custom",
        path: ["licenceNumber"],
        message:
          country === NPI_COUNTRY
            ? "Enter your NPI or your licence number."
            : "Enter your licence number.",
      });
    }
  });

export type VerificationValues = z.input<typeof verificationSchema>;
export type ValidVerificationValues = z.output<typeof verificationSchema>;
