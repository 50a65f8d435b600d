import type { ReactNode } from "react";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { RowSkeletons } from "@/components/ui/skeleton";
import { type Group, useGroupQuery } from "./group-queries";

interface GroupLoaderProps {
  children: (group: Group) => ReactNode;
  groupId: string;
  skeleton?: ReactNode;
  title: string;
}

/** Renders a screen once its group has loaded, and the loading, offline or error screen until then. */
export function GroupLoader({
  groupId,
  title,
  skeleton = <RowSkeletons />,
  children,
}: GroupLoaderProps) {
  const groupQuery = useGroupQuery(groupId);
  const group = getAvailableData(groupQuery);
  return group ? (
    children(group)
  ) : (
    <ScrollScreen title={title}>
      <QueryFallback query={groupQuery} skeleton={skeleton} />
    </ScrollScreen>
  );
}
