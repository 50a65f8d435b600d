import type { Schemas } from "@sutura/api/types";
import { getInitials } from "@sutura/domain/text";
import { getIdentityTone } from "@sutura/theme/tones";
import { User } from "lucide-react";
import { cn } from "@/lib/class-names";
import { AuthenticatedImage } from "./authenticated-image";
import { getToneStyle } from "./tone";

interface AvatarProps {
  className?: string;
  /** Null for a former member. */
  user: Pick<Schemas["UserSummary"], "id" | "displayName" | "photoUrl"> | null;
}

export function Avatar({ user, className }: AvatarProps) {
  const initials = user?.displayName ? (
    getInitials(user.displayName)
  ) : (
    <User className="size-[45%]" />
  );
  return (
    <span
      aria-hidden
      className={cn(
        "flex size-11 shrink-0 items-center justify-center overflow-hidden rounded-full font-medium text-sm",
        className
      )}
      style={getToneStyle(user ? getIdentityTone(user.id) : "muted")}
    >
      {user?.photoUrl ? (
        <AuthenticatedImage
          alt=""
          className="size-full"
          fallback={initials}
          url={user.photoUrl}
        />
      ) : (
        initials
      )}
    </span>
  );
}
