import { zodResolver } from "@hookform/resolvers/zod";
import {
  buildCaseFormSchema,
  type CaseLog,
  getCaseFormValues,
  getNewCaseValues,
} from "@sutura/domain/cases";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { api } from "@/lib/api/client";
import { useToday } from "../use-today";

/** Without caseLog, the form starts with today's date and the user's last role. */
export function useCaseForm(caseLog: CaseLog | undefined) {
  const today = useToday();
  const lastRole = api.useQuery("get", "/case-suggestions").data?.lastRole;
  const form = useForm({
    resolver: zodResolver(buildCaseFormSchema(today)),
    defaultValues: caseLog
      ? getCaseFormValues(caseLog)
      : getNewCaseValues(today),
  });

  useEffect(() => {
    if (lastRole && !caseLog && !form.getFieldState("role").isDirty) {
      form.resetField("role", { defaultValue: lastRole });
    }
  }, [caseLog, form, lastRole]);

  return form;
}
