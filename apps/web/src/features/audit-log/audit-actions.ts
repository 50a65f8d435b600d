import type { Schemas } from "@sutura/api/types";
import { buildOptions } from "@/components/ui/input";

export const AUDIT_ACTION_LABELS: Record<Schemas["AuditAction"], string> = {
  signed_in: "Signed in",
  password_changed: "Password changed",
  data_exported: "Data downloaded",
  deletion_requested: "Deletion requested",
  account_purged: "Account purged",
  staff_created: "Staff account created",
  licence_viewed: "Licence viewed",
  verification_approved: "Verification approved",
  verification_rejected: "Verification rejected",
  verification_revoked: "Verification revoked",
  report_viewed: "Report viewed",
  report_dismissed: "Report dismissed",
  content_hidden: "Content hidden",
  user_suspended: "Member suspended",
  user_restored: "Member restored",
  ticket_answered: "Ticket answered",
  ticket_closed: "Ticket closed",
  organization_created: "Organization created",
  organization_updated: "Organization updated",
  organization_admin_added: "Organization admin added",
  organization_admin_removed: "Organization admin removed",
  group_owner_assigned: "Group owner assigned",
  legal_hold_set: "Legal hold set",
  legal_hold_released: "Legal hold released",
  cases_listed: "Cases listed",
  case_viewed: "Case viewed",
  case_file_viewed: "Case file viewed",
  case_created: "Case created",
  case_updated: "Case updated",
  case_deleted: "Case deleted",
  cases_exported: "Cases exported",
  cases_imported: "Cases imported",
  case_import_undone: "Case import undone",
  case_review_requested: "Case review requested",
  case_review_withdrawn: "Case review withdrawn",
  case_signed_off: "Case signed off",
  case_returned: "Case returned",
};

export const AUDIT_ACTION_OPTIONS = buildOptions(AUDIT_ACTION_LABELS).sort(
  (first, second) => first.label.localeCompare(second.label)
);
