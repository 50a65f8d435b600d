import type { Schemas } from "@sutura/api/types";
import { SUPPORT_TEAM_NAME } from "@sutura/domain/support";
import type { Tone } from "@sutura/theme/tones";
import type { IconName } from "@/components/ui/icon";

interface NotificationAppearance {
  icon: IconName;
  message: string;
  /** Replaces the actor's name, for what staff did. */
  title?: string;
  tone: Tone;
}

export const NOTIFICATION_APPEARANCES: Record<
  Schemas["NotificationKind"],
  NotificationAppearance
> = {
  user_followed: {
    icon: "user-plus",
    tone: "primary",
    message: "Started following you",
  },
  post_commented: {
    icon: "message-circle",
    tone: "accent",
    message: "Commented on your post",
  },
  group_join_requested: {
    icon: "users",
    tone: "info",
    message: "Asked to join your group",
  },
  group_join_approved: {
    icon: "users",
    tone: "primary",
    message: "Approved your request to join",
  },
  verification_approved: {
    icon: "shield",
    tone: "primary",
    title: "You’re verified",
    message: "Calendar and Cases are now open to you",
  },
  verification_rejected: {
    icon: "shield-off",
    tone: "warning",
    title: "Verification declined",
    message: "See why, and send your credentials again",
  },
  verification_revoked: {
    icon: "shield-off",
    tone: "destructive",
    title: "Verification revoked",
    message: "See the reviewer’s reason",
  },
  ticket_answered: {
    icon: "life-buoy",
    tone: "info",
    title: SUPPORT_TEAM_NAME,
    message: "Replied to your ticket",
  },
  session_invited: {
    icon: "video",
    tone: "primary",
    message: "Invited you to a session",
  },
  session_changed: {
    icon: "clock",
    tone: "warning",
    message: "Changed a session",
  },
  session_cancelled: {
    icon: "x",
    tone: "destructive",
    message: "Cancelled a session",
  },
  case_review_requested: {
    icon: "clipboard",
    tone: "info",
    message: "Asked you to review a case",
  },
  case_commented: {
    icon: "clipboard",
    tone: "accent",
    message: "Commented on a case",
  },
  case_signed_off: {
    icon: "check",
    tone: "primary",
    message: "Signed off your case",
  },
  case_returned: {
    icon: "corner-up-left",
    tone: "warning",
    message: "Returned your case for changes",
  },
};
