import type { Schemas } from "@sutura/api/types";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { Check } from "lucide-react";
import type { ReactNode } from "react";
import { cn } from "@/lib/class-names";
import { Avatar } from "./avatar";

interface UserNameProps {
  className?: string;
  /** Null for a former member. */
  user: Pick<Schemas["UserSummary"], "displayName" | "isVerified"> | null;
}

/** A name with its verified badge. Use it wherever a name shows. */
export function UserName({ user, className }: UserNameProps) {
  return (
    <span
      className={cn(
        "inline-flex min-w-0 max-w-full items-center gap-1.5 font-medium",
        !user && "text-muted-foreground",
        className
      )}
    >
      <bdi className="truncate">{user?.displayName ?? FORMER_MEMBER_NAME}</bdi>
      {user?.isVerified ? (
        <Check
          aria-label="Verified provider"
          className="size-4 shrink-0 rounded-full bg-primary stroke-3 p-0.75 text-primary-foreground [print-color-adjust:exact]"
          role="img"
        />
      ) : null}
    </span>
  );
}

interface UserRowProps {
  caption?: ReactNode;
  textClassName?: string;
  user: Pick<
    Schemas["UserSummary"],
    "id" | "displayName" | "photoUrl" | "isVerified"
  > | null;
}

export function UserRow({ user, caption, textClassName }: UserRowProps) {
  return (
    <span className="flex min-w-0 items-center gap-3 text-left">
      <Avatar user={user} />
      <span className={cn("flex min-w-0 flex-col", textClassName)}>
        <UserName user={user} />
        <span className="truncate text-caption text-muted-foreground">
          {caption}
        </span>
      </span>
    </span>
  );
}
