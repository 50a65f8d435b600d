import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createDrawerNavigator } from "@react-navigation/drawer";
import { CalendarScreen } from "@/features/calendar/calendar-screen";
import { CasesScreen } from "@/features/cases/cases-screen";
import { ChatsScreen } from "@/features/chat/chats-screen";
import { FeedScreen } from "@/features/feed/feed-screen";
import { MenuDrawer } from "@/features/menu/menu-drawer";
import { SearchScreen } from "@/features/search/search-screen";
import { queryClient } from "@/lib/api/query-client";
import { useIsVerifiedProvider } from "./conditions";
import { MemberEffects } from "./member-effects";
import { TabBar } from "./tab-bar";

// A tab stays mounted, and no socket event announces a new post.
function refetchStaleFeed(): void {
  queryClient.refetchQueries(
    { queryKey: ["get", "/feed"], stale: true },
    { cancelRefetch: false }
  );
}

const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Feed: {
      screen: FeedScreen,
      linking: "feed",
      listeners: { tabPress: refetchStaleFeed },
    },
    Search: { screen: SearchScreen, linking: "search" },
    Chats: { screen: ChatsScreen, linking: "chats" },
    Calendar: {
      if: useIsVerifiedProvider,
      screen: CalendarScreen,
      linking: "calendar",
    },
    Cases: { if: useIsVerifiedProvider, screen: CasesScreen, linking: "cases" },
  },
});

export const HomeNavigator = createDrawerNavigator({
  layout: ({ children }) => (
    <>
      <MemberEffects />
      {children}
    </>
  ),
  drawerContent: () => <MenuDrawer />,
  screenListeners: ({ navigation }) => ({
    blur: () => navigation.closeDrawer(),
  }),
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
