import { IDENTIFIER_REMINDER } from "@sutura/domain/patient-identifiers";
import { Notice } from "@/components/ui/notice";

export function IdentifierReminder() {
  return <Notice icon="shield" message={IDENTIFIER_REMINDER} />;
}
