import type { Schemas } from "@sutura/api/types";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { clsx } from "clsx";
import { View } from "react-native";
import { useIsLargeText } from "./font-scale";
import { Icon } from "./icon";
import { Text, type TextVariant } from "./text";

interface UserNameProps {
  /** Null for a former member. */
  user: Pick<Schemas["UserSummary"], "displayName" | "isVerified"> | null;
  variant?: TextVariant;
}

/** A name with its verified badge. Use it wherever a name shows. */
export function UserName({ user, variant = "bodyStrong" }: UserNameProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={clsx(
        "shrink items-center",
        // A wrapped name takes the full width, which would push a trailing badge away from it.
        isLargeText ? "flex-row-reverse justify-end gap-2" : "flex-row gap-1"
      )}
    >
      <Text
        className="shrink"
        color={user ? "foreground" : "muted-foreground"}
        numberOfLines={isLargeText ? 2 : 1}
        variant={variant}
      >
        {user?.displayName ?? FORMER_MEMBER_NAME}
      </Text>
      {user?.isVerified ? (
        <View
          accessible
          aria-label="Verified provider"
          className="h-4 w-4 items-center justify-center rounded-full bg-primary"
          role="img"
        >
          <Icon color="primary-foreground" name="check" size={11} />
        </View>
      ) : null}
    </View>
  );
}
