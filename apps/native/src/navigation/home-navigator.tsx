import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator } from "@react-navigation/drawer";
import { FeedScreen } from "@/features/feed/feed-screen";
import { MenuDrawer } from "@/features/menu/menu-drawer";
import { TabBar } from "./tab-bar";

const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Feed: { screen: FeedScreen, linking: "feed" },
  },
});

export const HomeNavigator = createDrawerNavigator({
  drawerContent: () => <MenuDrawer />,
  screenOptions: {
    headerShown: false,
    drawerPosition: "right",
    drawerType: "front",
    drawerStyle: {
      width: "85%",
      maxWidth: 360,
      backgroundColor: "transparent",
    },
    overlayAccessibilityLabel: "Close menu",
    // An edge swipe belongs to Android's back gesture.
    swipeEdgeWidth: 0,
  },
  screens: { Tabs: TabNavigator },
});
