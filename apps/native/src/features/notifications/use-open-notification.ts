import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";

/** Returns the function that opens the screen of the notification's target. */
export function useOpenNotification({
  kind,
  targetId,
}: Schemas["NotificationResponse"]): () => void {
  const { navigate } = useNavigation();
  const openVerification = () => navigate("Verification");
  const openSession = () => navigate("SessionDetail", { sessionId: targetId });
  const openCase = () => navigate("CaseDetail", { caseId: targetId });

  return {
    user_followed: () => navigate("UserProfile", { userId: targetId }),
    post_commented: () => navigate("PostDetail", { postId: targetId }),
    group_join_requested: () =>
      navigate("GroupJoinRequests", { groupId: targetId }),
    group_join_approved: () => navigate("Group", { groupId: targetId }),
    verification_approved: openVerification,
    verification_rejected: openVerification,
    verification_revoked: openVerification,
    ticket_answered: () => navigate("SupportTicket", { ticketId: targetId }),
    session_invited: openSession,
    session_changed: openSession,
    session_cancelled: openSession,
    case_review_requested: openCase,
    case_commented: openCase,
    case_signed_off: openCase,
    case_returned: openCase,
  }[kind];
}
