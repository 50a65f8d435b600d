import { WifiOff } from "lucide-react";
import { useIsOnline } from "@/lib/api/connectivity";
import { Notice } from "./notice";

interface OfflineNoticeProps {
  /** What being offline means on this page. */
  consequence?: string;
}

export function OfflineNotice({
  consequence = "Reconnect to make changes.",
}: OfflineNoticeProps) {
  return useIsOnline() ? null : (
    <Notice className="print:hidden" icon={WifiOff} role="status">
      You’re offline. {consequence}
    </Notice>
  );
}
