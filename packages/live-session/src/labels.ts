import { findActiveAuthor, STROKE_LIFETIME_MS } from "./drawing/strokes";
import type {
  ConnectionStatus,
  DeviceFailure,
  LocalMedia,
  Participant,
  StopReason,
} from "./types";
import type { Stage } from "./use-stage";

export const CONNECTION_LABELS: Record<ConnectionStatus, string> = {
  connecting: "Connecting…",
  good: "Good connection",
  poor: "Poor connection",
  reconnecting: "Reconnecting…",
};

export const CONNECTION_NOTICES = {
  poor: "Your connection is weak.",
  audioOnly: "Audio only, to save data.",
  reconnecting: "The connection dropped. We’ll put you back in the call.",
};

export const STOP_EXPLANATIONS: Record<
  StopReason,
  { title: string; message: string; rejoinLabel?: string }
> = {
  ended: {
    title: "This session has ended",
    message: "The call is closed for everyone.",
  },
  removed: {
    title: "You’re no longer in this session",
    message: "If you didn’t expect this, ask the host to invite you again.",
  },
  replaced: {
    title: "You joined on another device",
    message: "The call continues there.",
    rejoinLabel: "Join here instead",
  },
};

export const PRE_JOIN_REMINDER =
  "Nobody sees or hears you until you join. Keep patients’ faces and names out of view.";

export const BLOCKED_PARTICIPANT_NOTICE =
  "Someone you’ve blocked is also invited. If you both join, you’ll see and hear each other.";

export const LEAVE_CONFIRMATION = {
  title: "Leave the call?",
  message: "You can join again while it’s still running.",
  confirmLabel: "Leave call",
};

export const END_SESSION_CONFIRMATION = {
  title: "End the session?",
  message:
    "You’re the host, so leaving ends the call for everyone. It can’t be restarted.",
  confirmLabel: "End for everyone",
};

export const END_SESSION_FAILURE =
  "You’ve left, but we couldn’t end the session for the others.";

const MICROPHONE_NOTICES: Record<DeviceFailure, string> = {
  denied: "Microphone access is off, so you’re muted.",
  unavailable: "Your microphone isn’t available, so you’re muted.",
};

const CAMERA_NOTICES: Record<DeviceFailure, string> = {
  denied: "Camera access is off, so nobody can see you.",
  unavailable: "Your camera isn’t available, so nobody can see you.",
};

/** Returns an empty string while all devices work. */
export function getDeviceNotice({
  microphone,
  camera,
  screen,
}: LocalMedia): string {
  return [
    microphone.failure && MICROPHONE_NOTICES[microphone.failure],
    camera.failure && CAMERA_NOTICES[camera.failure],
    // Dismissing the browser's picker counts as denial, and needs no notice.
    screen.failure === "unavailable" && "Your screen can’t be shared.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function isAnyDeviceDenied({ microphone, camera }: LocalMedia): boolean {
  return microphone.failure === "denied" || camera.failure === "denied";
}

export function describeParticipant(participant: Participant): string {
  const activity = participant.isSpeaking ? "Speaking" : "Microphone on";
  return [
    participant.isLocal && "You",
    participant.isHost && "Host",
    participant.isMuted ? "Muted" : activity,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function getStageHint({ isAlone, strokes, pen }: Stage): string | null {
  const author = findActiveAuthor(strokes);
  if (isAlone) {
    return "Waiting for others to join";
  }
  if (author) {
    return `${author.displayName} is drawing`;
  }
  if (pen.isActive) {
    return pen.keepsStrokes
      ? "Drawings stay until cleared"
      : `Drawings fade in ${STROKE_LIFETIME_MS / 1000} seconds`;
  }
  return null;
}
