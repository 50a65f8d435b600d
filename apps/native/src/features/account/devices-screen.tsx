import type { Schemas } from "@sutura/api/types";
import { formatDateTime } from "@sutura/domain/time";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirmAction } from "@/components/ui/dialog";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { Tag } from "@/components/ui/tag";
import { TopBar } from "@/components/ui/top-bar";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";

const CLIENT_APPEARANCES = {
  phone: { icon: "smartphone", tone: "primary", defaultName: "Phone" },
  browser: { icon: "monitor", tone: "info", defaultName: "Web browser" },
} as const;

function DeviceCard({
  authSession,
}: {
  authSession: Schemas["AuthSessionResponse"];
}) {
  const { timezone } = useCurrentUser();
  const { icon, tone, defaultName } =
    CLIENT_APPEARANCES[authSession.clientKind];
  const deviceName = authSession.deviceName || defaultName;
  const revocation = api.useMutation(
    "delete",
    "/me/auth-sessions/{auth_session_id}",
    {
      onSuccess: () => invalidateRoutes("/me/auth-sessions"),
    }
  );

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      icon: "log-out",
      title: "Sign out this device?",
      message: `${deviceName} will need your password to use Sutura again.`,
      confirmLabel: "Sign out device",
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate({
        params: { path: { auth_session_id: authSession.id } },
      });
    }
  }

  return (
    <Card className="px-3 py-1">
      <ListRow
        action={
          authSession.isCurrent ? (
            <Tag label="This phone" />
          ) : (
            <Button
              accessibilityLabel={`Sign out ${deviceName}`}
              isCompact
              isLoading={revocation.isPending}
              label="Sign out"
              onPress={confirmRevocation}
              variant="secondary"
            />
          )
        }
        leading={<IconTile icon={icon} tone={tone} />}
        subtitle={
          authSession.isCurrent
            ? "Active now"
            : `Active ${formatDateTime(authSession.lastRefreshedAt, timezone)}`
        }
        title={deviceName}
      />
    </Card>
  );
}

export function DevicesScreen() {
  const authSessionsQuery = api.useInfiniteQuery(
    "get",
    "/me/auth-sessions",
    {},
    PAGINATION_OPTIONS
  );
  return (
    <Screen>
      <TopBar title="Signed-in devices" />
      <PaginatedList
        emptyState={null}
        header={
          <Notice
            icon="shield"
            message="If you don’t recognize a device, sign it out and change your password."
          />
        }
        query={authSessionsQuery}
        renderItem={(authSession) => <DeviceCard authSession={authSession} />}
        skeleton={<CardRowSkeletons />}
      />
    </Screen>
  );
}
