import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { buildTextSchema } from "@sutura/domain/text";
import { z } from "zod";
import { buildScheduleSchema } from "@/features/calendar/schedule-values";

export const SESSION_LIMITS = FIELD_LIMITS.SessionCreateRequest;

export type Invite = Schemas["SessionInviteResponse"];

export function buildSessionSchema(timeZone: string) {
  return buildScheduleSchema(
    timeZone,
    SESSION_LIMITS.durationMin,
    "Sessions"
  ).safeExtend({
    title: buildTextSchema(SESSION_LIMITS.title, "Give the session a title."),
    procedure: buildTextSchema(
      SESSION_LIMITS.procedure,
      "Enter the procedure."
    ),
    invites: z.custom<Invite[]>(),
    groupId: z.string().nullable(),
  });
}

export type SessionFormValues = z.infer<ReturnType<typeof buildSessionSchema>>;

interface InviteeVersions {
  editedIds: string[];
  initialIds: string[];
  savedIds: string[];
}

/** Keeps the group members who added themselves while the editor was open. */
export function mergeInviteeIds({
  initialIds,
  editedIds,
  savedIds,
}: InviteeVersions): string[] {
  return [
    ...new Set([
      ...editedIds,
      ...savedIds.filter((id) => !initialIds.includes(id)),
    ]),
  ];
}
