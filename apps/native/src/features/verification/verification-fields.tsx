import { useWatch } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { OfflineNotice } from "@/components/ui/notice";
import { FormTextField } from "@/components/ui/text-field";
import { SingleAttachmentField } from "@/features/media/single-attachment-field";
import { ReferenceField } from "@/features/reference/reference-field";
import { useIsOnline } from "@/lib/api/connectivity";
import { ProfessionField } from "./profession-field";
import type { VerificationForm } from "./use-verification-form";
import { NPI_COUNTRY, SUBMISSION_LIMITS } from "./verification-schema";

interface VerificationFormProps {
  verificationForm: VerificationForm;
}

export function VerificationFields({
  verificationForm,
}: VerificationFormProps) {
  const { control } = verificationForm.form;
  const hasNpiField = useWatch({ control, name: "country" }) === NPI_COUNTRY;

  return (
    <>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        characterLimit={SUBMISSION_LIMITS.legalName.maxLength}
        control={control}
        enterKeyHint="done"
        label="Legal name"
        name="legalName"
        placeholder="As on your licence"
      />
      <ProfessionField control={control} />
      <ReferenceField
        control={control}
        label="Specialty"
        listName="specialties"
        name="specialty"
      />
      <ReferenceField
        control={control}
        label="Country of licence"
        listName="countries"
        name="country"
      />
      {hasNpiField ? (
        <FormTextField
          autoComplete="off"
          control={control}
          hint="We check it against the NPI registry."
          inputMode="numeric"
          label="NPI"
          name="npi"
          placeholder="10 digits"
        />
      ) : null}
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        characterLimit={SUBMISSION_LIMITS.licenceNumber.maxLength}
        control={control}
        enterKeyHint="done"
        hint={hasNpiField ? "Optional if you gave an NPI." : undefined}
        label="Licence number"
        name="licenceNumber"
      />
      <SingleAttachmentField
        actionLabel="Add your licence"
        description="A photo or PDF of the whole page"
        hint="Only you and our staff can see it."
        label="Licence document"
        {...verificationForm.documentField}
      />
    </>
  );
}

export function VerificationFormFooter({
  verificationForm,
}: VerificationFormProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice consequence="Your details are saved. Reconnect to submit." />
      <Button
        isDisabled={
          !isOnline || verificationForm.documentField.picker.isPreparing
        }
        isLoading={verificationForm.isSubmitting}
        label="Submit for review"
        onPress={verificationForm.submitForm}
      />
    </>
  );
}
