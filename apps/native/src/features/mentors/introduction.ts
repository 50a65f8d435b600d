import type { Schemas } from "@sutura/api/types";

/** The first message to a mentor, which the sender edits before sending. */
export function buildIntroduction(
  sender: Pick<
    Schemas["UserDetails"],
    "displayName" | "headline" | "countryName"
  >,
  mentor: Pick<Schemas["UserDetails"], "displayName">
): string {
  const background = [sender.headline, sender.countryName]
    .filter(Boolean)
    .join(", ");
  const senderName = background
    ? `${sender.displayName} (${background})`
    : sender.displayName;
  return `Hello ${mentor.displayName}, I’m ${senderName}. I saw that you’re open to mentoring, and I’d value your guidance. Could we arrange a first conversation?`;
}
