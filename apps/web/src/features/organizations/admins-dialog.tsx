import type { Schemas } from "@sutura/api/types";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { Dialog } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { QueryFallback } from "@/components/ui/query-fallback";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { Tag } from "@/components/ui/tag";
import { ProviderSearch } from "@/features/provider-search/provider-search";
import { UserList } from "@/features/provider-search/user-list";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

type Organization = Schemas["OrganizationResponse"];
type User = Schemas["UserSummary"];

const ADMINS_PATH = "/staff/organizations/{organization_id}/admins";
const MUTATION_OPTIONS = {
  onSuccess: () => invalidateRoutes(ADMINS_PATH, "/staff/organizations"),
};

interface AdminsDialogProps {
  onClose: () => void;
  organization: Organization;
}

function AdminsDialog({ organization, onClose }: AdminsDialogProps) {
  const adminsQuery = api.useQuery("get", ADMINS_PATH, {
    params: { path: { organization_id: organization.id } },
  });
  const addition = api.useMutation(
    "put",
    `${ADMINS_PATH}/{user_id}`,
    MUTATION_OPTIONS
  );
  const removal = api.useMutation(
    "delete",
    `${ADMINS_PATH}/{user_id}`,
    MUTATION_OPTIONS
  );

  function buildAdminRequest(user: User) {
    return {
      params: { path: { organization_id: organization.id, user_id: user.id } },
    };
  }

  async function confirmRemoval(admin: User) {
    const isConfirmed = await confirmAction({
      title: "Remove this admin?",
      message: `${admin.displayName} will no longer be able to publish or edit news as ${organization.name}.`,
      confirmLabel: "Remove admin",
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(buildAdminRequest(admin));
    }
  }

  return (
    <Dialog
      description={`Admins publish news as ${organization.name}.`}
      onClose={onClose}
      title="Admins"
    >
      <ProviderSearch
        renderAction={(user) =>
          adminsQuery.data?.some(({ id }) => id === user.id) ? (
            <Tag tone="primary">Admin</Tag>
          ) : (
            <Button
              aria-label={`Add ${user.displayName}`}
              disabled={addition.isPending}
              isLoading={
                addition.isPending &&
                addition.variables.params.path.user_id === user.id
              }
              onClick={() => addition.mutate(buildAdminRequest(user))}
              size="small"
            >
              Add
            </Button>
          )
        }
      />
      <div className="border-t pt-4">
        <h3 className="font-medium text-caption">Current admins</h3>
        {adminsQuery.data ? (
          <UserList
            emptyMessage="Nobody can publish for this organization yet."
            label="Current admins"
            renderAction={(admin) => (
              <Button
                aria-label={`Remove ${admin.displayName}`}
                disabled={removal.isPending}
                isLoading={
                  removal.isPending &&
                  removal.variables.params.path.user_id === admin.id
                }
                onClick={() => confirmRemoval(admin)}
                size="small"
                variant="destructive"
              >
                Remove
              </Button>
            )}
            users={adminsQuery.data}
          />
        ) : (
          <QueryFallback
            query={adminsQuery}
            skeleton={<RowsSkeleton rowCount={2} />}
          />
        )}
      </div>
    </Dialog>
  );
}

export function openAdminsDialog(organization: Organization): void {
  presentDialog((close) => (
    <AdminsDialog onClose={close} organization={organization} />
  ));
}
