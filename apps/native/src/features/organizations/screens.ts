import { OrganizationScreen } from "./organization-screen";

export const ORGANIZATION_SCREENS = {
  Organization: {
    screen: OrganizationScreen,
    linking: "organizations/:organizationId",
  },
};
