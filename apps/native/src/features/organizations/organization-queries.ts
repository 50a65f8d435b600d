import type { Schemas } from "@sutura/api/types";
import { ORGANIZATION_TYPE_LABELS } from "@sutura/domain/community";
import { formatCount } from "@sutura/domain/text";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { replaceListedRecord } from "@/lib/api/list-cache";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

export type Organization = Schemas["OrganizationResponse"];

export function formatOrganizationFacts({
  type,
  memberCount,
}: Organization): string {
  return `${ORGANIZATION_TYPE_LABELS[type]} · ${formatCount(memberCount, "member")}`;
}

export function buildOrganizationRequest(organizationId: string) {
  return { params: { path: { organization_id: organizationId } } };
}

function getOrganizationQueryOptions(organizationId: string) {
  return api.queryOptions(
    "get",
    "/organizations/{organization_id}",
    buildOrganizationRequest(organizationId),
    { meta: { isPersisted: true } }
  );
}

export function useOrganizationQuery(organizationId: string) {
  return useQuery(getOrganizationQueryOptions(organizationId));
}

export function cacheSavedOrganization(organization: Organization): void {
  queryClient.setQueryData(
    getOrganizationQueryOptions(organization.id).queryKey,
    organization
  );
  replaceListedRecord(
    ["/me/organizations", "/search/organizations"],
    organization
  );
  invalidateRoutes(
    "/feed",
    "/me/organizations",
    "/organizations/{organization_id}/posts"
  );
}
