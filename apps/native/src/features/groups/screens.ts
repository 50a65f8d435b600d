import { CreateGroupScreen, EditGroupScreen } from "./group-editor-screens";
import { GroupMembersScreen } from "./group-members-screen";
import { GroupScreen } from "./group-screen";
import { JoinRequestsScreen } from "./join-requests-screen";
import { MembershipsScreen } from "./memberships-screen";

export const GROUP_SCREENS = {
  Memberships: { screen: MembershipsScreen, linking: "groups" },
  Group: { screen: GroupScreen, linking: "groups/:groupId" },
  GroupMembers: {
    screen: GroupMembersScreen,
    linking: "groups/:groupId/members",
  },
};

export const GROUP_PROVIDER_SCREENS = {
  CreateGroup: { screen: CreateGroupScreen, linking: "groups/new" },
  EditGroup: { screen: EditGroupScreen, linking: "groups/:groupId/edit" },
  GroupJoinRequests: {
    screen: JoinRequestsScreen,
    linking: "groups/:groupId/join-requests",
  },
};
