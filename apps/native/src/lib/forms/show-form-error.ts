import { ApiError, type ErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { showErrorToast } from "@/components/ui/toast";

/** Shows a refusal under the field that it concerns, and any other failure as a toast. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
  fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {}
): void {
  const isFormField = (name: string): name is FieldPath<Values> =>
    name in form.getValues();
  const apiError = error instanceof ApiError ? error : undefined;
  const refusedField = apiError && fieldsByCode[apiError.code];
  const invalidField = apiError?.details.fieldErrors
    .map(({ field }) => field)
    .find(isFormField);

  if (refusedField) {
    form.setError(
      refusedField,
      { message: getErrorMessage(error) },
      { shouldFocus: true }
    );
  } else if (invalidField) {
    form.setError(
      invalidField,
      { message: "This isn’t valid. Check it and try again." },
      { shouldFocus: true }
    );
  } else {
    showErrorToast(error);
  }
}
