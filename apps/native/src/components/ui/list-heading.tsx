import type { ReactNode } from "react";
import { Text } from "./text";

interface ListHeadingProps {
  children: ReactNode;
  className?: string;
}

/** The small heading of a group of rows or of a card. */
export function ListHeading(props: ListHeadingProps) {
  return (
    <Text color="accent-text" role="heading" variant="overline" {...props} />
  );
}
