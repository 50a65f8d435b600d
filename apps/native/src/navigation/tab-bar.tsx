import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { DrawerActions } from "@react-navigation/native";
import { clsx } from "clsx";
import { selectionAsync } from "expo-haptics";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FLOATING_SHADOW } from "@/components/ui/shadows";
import { Text } from "@/components/ui/text";
import { useIsNarrowWindow } from "@/components/ui/use-is-narrow-window";
import { formatBadgeCount } from "@/features/chat/chat-labels";
import { useUnreadMessageCount } from "@/features/chat/conversation-queries";
import { TAB_BAR_HEIGHT, useBottomClearance } from "./use-bottom-clearance";

const TAB_ICONS: Record<string, IconName> = {
  Feed: "home",
  Search: "search",
  Chats: "message-circle",
  Calendar: "calendar",
  Cases: "clipboard",
};

interface TabButtonProps {
  icon: IconName;
  isSelected: boolean;
  label: string;
  onPress: () => void;
  unreadCount?: number;
}

function TabButton({
  label,
  icon,
  isSelected,
  unreadCount = 0,
  onPress,
}: TabButtonProps) {
  const color = isSelected ? "primary" : "muted-foreground";
  return (
    <PressableScale
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      className="h-14 items-center justify-center gap-0.5"
      containerClassName="min-w-11 shrink grow"
      onPress={() => {
        selectionAsync();
        onPress();
      }}
      role="tab"
    >
      {isSelected ? (
        <View className="absolute inset-0 rounded-[19px] bg-primary-soft" />
      ) : null}
      <View>
        <Icon color={color} name={icon} />
        {unreadCount > 0 ? (
          <View className="absolute -top-1.5 left-3 h-4 min-w-4 items-center rounded-full bg-accent-text px-1">
            <Text
              allowFontScaling={false}
              color="card"
              numberOfLines={1}
              variant="micro"
            >
              {formatBadgeCount(unreadCount)}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        adjustsFontSizeToFit
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        variant="micro"
      >
        {label}
      </Text>
    </PressableScale>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const unreadMessageCount = useUnreadMessageCount();
  const bottomClearance = useBottomClearance();
  const isNarrowWindow = useIsNarrowWindow();

  function openTab(route: BottomTabBarProps["state"]["routes"][number]) {
    // The event scrolls the list of an already selected tab to its top.
    navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      className={clsx(
        "absolute flex-row rounded-card border border-border bg-card p-1",
        isNarrowWindow ? "inset-x-2" : "inset-x-4"
      )}
      role="tablist"
      style={[
        FLOATING_SHADOW,
        { bottom: bottomClearance, height: TAB_BAR_HEIGHT },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          icon={TAB_ICONS[route.name] ?? "circle"}
          isSelected={index === state.index}
          key={route.key}
          label={route.name}
          onPress={() => openTab(route)}
          unreadCount={route.name === "Chats" ? unreadMessageCount : 0}
        />
      ))}
      <TabButton
        icon="menu"
        isSelected={false}
        label="Menu"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </View>
  );
}
