import { EditProfileScreen } from "./edit-profile-screen";
import { FollowersScreen, FollowingScreen } from "./follow-list-screens";
import { UserProfileScreen } from "./user-profile-screen";

export const PROFILE_SCREENS = {
  UserProfile: { screen: UserProfileScreen, linking: "users/:userId" },
  Followers: { screen: FollowersScreen, linking: "users/:userId/followers" },
  Following: { screen: FollowingScreen, linking: "users/:userId/following" },
  EditProfile: { screen: EditProfileScreen, linking: "profile/edit" },
};
