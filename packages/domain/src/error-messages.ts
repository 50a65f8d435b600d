import { ApiError, type ErrorCode } from "@sutura/api/api-error";

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  network_error: "We can’t reach Sutura. Check your connection and try again.",
  invalid_request: "Some details aren’t valid. Check them and try again.",
  not_found: "This is no longer available.",
  forbidden: "You don’t have permission to do that.",
  conflict: "This has changed in the meantime. Refresh and try again.",
  rate_limited: "Too many attempts. Wait a while and try again.",
  request_too_large: "That’s too large to send.",
  service_unavailable: "Sutura is briefly unavailable. Try again in a moment.",
  internal_error: "Something went wrong. Please try again.",

  invalid_token: "You’ve been signed out. Please sign in again.",
  invalid_credentials: "That email and password don’t match.",
  incorrect_password: "That password isn’t right.",
  code_required: "Enter the code we just emailed you.",
  invalid_code: "That code isn’t right. Check your latest email from us.",
  code_expired: "That code no longer works. Ask for a new one.",
  mail_unavailable:
    "We couldn’t send the email. Check the address, or try again in a moment.",
  account_suspended: "This account has been suspended.",
  profile_required: "Finish your profile in the Sutura app first.",
  verification_required: "This is for verified Providers.",
  staff_required: "This is for Sutura staff.",

  image_too_large: "Photos can be up to 10 MB.",
  image_resolution_too_high: "Photos can be up to 50 megapixels.",
  pdf_too_large: "PDF files can be up to 20 MB.",
  unsupported_media_type: "Only photos and PDF files are supported.",
  unreadable_image: "This photo is damaged and can’t be opened.",
  media_not_attachable: "An attachment didn’t arrive. Try again.",
  invalid_media_combination: "A post can have up to 4 photos or 1 PDF.",
  storage_unavailable: "Files are briefly unavailable. Try again in a moment.",

  patient_identifier_detected: "This may identify a patient.",
  user_unavailable: "This person can’t be contacted.",
  user_not_verified: "Choose a verified Provider.",
  membership_required: "Join the group first.",
  owner_cannot_leave: "Transfer or delete the group before you leave.",
  private_group_has_posts:
    "Members have posted here in private, so this group stays private.",
  invalid_npi: "That NPI has a typing error. Check its 10 digits.",
  verification_already_submitted: "You’ve already sent a verification request.",
  already_decided: "A decision has already been made on this.",

  conversation_member_limit_exceeded: "A chat can have up to 50 people.",

  participant_limit_exceeded: "A session can have up to 16 people.",
  session_start_in_past: "Choose a start time in the future.",
  session_not_open: "You can join from 10 minutes before the start.",
  session_closed: "This session has ended or was cancelled.",
  media_server_unavailable:
    "Live video is unavailable right now. Try again in a moment.",

  case_date_in_future: "A case can’t be dated in the future.",
  case_version_conflict: "This case was changed on another device.",
  logbook_too_large: "A logbook can have up to 20,000 rows and 10 MB.",
  logbook_unreadable:
    "We can’t read this file. Save it as CSV or XLSX, without a password.",
  logbook_empty: "This file has no cases in it.",
};

export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  return (
    (error instanceof ApiError && ERROR_MESSAGES[error.code]) ||
    ERROR_MESSAGES.internal_error
  );
}
