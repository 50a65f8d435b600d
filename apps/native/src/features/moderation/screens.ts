import { BlockedUsersScreen } from "./blocked-users-screen";

export const MODERATION_SCREENS = {
  BlockedUsers: { screen: BlockedUsersScreen, linking: "blocked-users" },
};
