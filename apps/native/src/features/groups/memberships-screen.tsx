import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FloatingButton } from "@/components/ui/floating-button";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { OrganizationCard } from "@/features/organizations/organization-card";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { GroupCard } from "./group-card";
import { SuggestedGroups } from "./suggested-groups";

const SEGMENTS = [
  { value: "groups", label: "Groups" },
  { value: "organizations", label: "Organizations" },
] as const;

type Segment = (typeof SEGMENTS)[number]["value"];

function FindButton({ segment }: { segment: Segment }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="search"
      label={`Find ${segment}`}
      onPress={() =>
        navigation.navigate(
          "Home",
          { screen: "Tabs", params: { screen: "Search", params: { segment } } },
          { pop: true }
        )
      }
    />
  );
}

function OwnGroups() {
  const navigation = useNavigation();
  const { isVerified } = useCurrentUser();
  const groupsQuery = api.useInfiniteQuery(
    "get",
    "/me/groups",
    { params: { query: { includesRequests: true } } },
    PAGINATION_OPTIONS
  );

  return (
    <>
      <PaginatedList
        emptyState={
          <>
            <EmptyState
              icon="users"
              message="Join a group to discuss cases and techniques with colleagues."
              title="No groups yet"
            >
              <FindButton segment="groups" />
            </EmptyState>
            <SuggestedGroups />
          </>
        }
        hasFloatingButton={isVerified}
        query={groupsQuery}
        renderItem={(group) => <GroupCard group={group} />}
        skeleton={<CardRowSkeletons />}
      />
      {isVerified ? (
        <FloatingButton
          icon="plus"
          label="Create group"
          onPress={() => navigation.navigate("CreateGroup")}
        />
      ) : null}
    </>
  );
}

function OwnOrganizations() {
  const organizationsQuery = api.useInfiniteQuery(
    "get",
    "/me/organizations",
    {},
    PAGINATION_OPTIONS
  );
  return (
    <PaginatedList
      emptyState={
        <EmptyState
          icon="award"
          message="Join a hospital, university or society to see its news in your feed."
          title="No organizations yet"
        >
          <FindButton segment="organizations" />
        </EmptyState>
      }
      query={organizationsQuery}
      renderItem={(organization) => (
        <OrganizationCard organization={organization} />
      )}
      skeleton={<CardRowSkeletons />}
    />
  );
}

export function MembershipsScreen() {
  const [segment, setSegment] = useState<Segment>("groups");
  return (
    <Screen>
      <TopBar title={`Your ${segment}`} />
      <View className="px-4 pt-1 pb-2">
        <SegmentedControl
          label="Show"
          onChange={setSegment}
          options={SEGMENTS}
          value={segment}
        />
      </View>
      {segment === "groups" ? <OwnGroups /> : <OwnOrganizations />}
    </Screen>
  );
}
