import type { Schemas } from "@sutura/api/types";
import { VERIFICATION_STATUS_TAGS } from "@sutura/domain/verification";
import { HeaderCard } from "@/components/ui/header-card";
import { Notice } from "@/components/ui/notice";
import { Tag } from "@/components/ui/tag";

const HEADER_TEXTS = {
  none: {
    title: "Get verified as a Provider",
    description:
      "Doctors, clinical officers, nurses, anaesthetists and trainees all qualify.",
  },
  pending: {
    title: "We’re reviewing your licence",
    description: "You can post, follow and chat while you wait.",
  },
  verified: {
    title: "You’re a verified Provider",
    description: "Colleagues see the badge beside your name.",
  },
  rejected: {
    title: "We couldn’t verify you yet",
    description: "Read our reviewer’s note, then submit again.",
  },
  revoked: {
    title: "Your verification was withdrawn",
    description:
      "Your upcoming sessions were cancelled. Your cases are kept, and you can submit again.",
  },
};

export function VerificationHeader({
  status,
  latestRequest,
}: Schemas["VerificationResponse"]) {
  return (
    <>
      <HeaderCard
        tag={<Tag {...VERIFICATION_STATUS_TAGS[status]} />}
        {...HEADER_TEXTS[latestRequest?.isRevoked ? "revoked" : status]}
      />
      {latestRequest?.reason ? (
        <Notice
          icon="message-square"
          message={latestRequest.reason}
          tone="destructive"
        />
      ) : null}
    </>
  );
}
