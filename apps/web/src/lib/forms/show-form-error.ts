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
  const fieldName =
    error instanceof ApiError &&
    (fieldsByCode[error.code] ??
      error.details.fieldErrors
        .map(({ field }) => field)
        .find((name): name is FieldPath<Values> => name in form.getValues()));

  if (fieldName) {
    const message = getErrorMessage(error);
    form.setError(fieldName, { message }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
}
