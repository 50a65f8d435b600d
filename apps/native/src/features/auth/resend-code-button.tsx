import { useMutation } from "@tanstack/react-query";
import { differenceInSeconds } from "date-fns";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  sendCode,
}: {
  sendCode: () => Promise<unknown>;
}) {
  const [sentAt, setSentAt] = useState(() => new Date());
  const remainingSeconds =
    RESEND_DELAY_SECONDS - differenceInSeconds(useCurrentTime(1000), sentAt);
  const resend = useMutation({
    mutationFn: sendCode,
    onSuccess() {
      setSentAt(new Date());
      showToast("We’ve sent a new code.");
    },
  });

  return (
    <Button
      className="self-center"
      isCompact
      isDisabled={remainingSeconds > 0}
      isLoading={resend.isPending}
      label={
        remainingSeconds > 0
          ? `Send a new code in ${remainingSeconds} s`
          : "Send a new code"
      }
      onPress={resend.mutate}
      variant="link"
    />
  );
}
