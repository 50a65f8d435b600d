import { useQuery } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useServices } from "@/services/app-services";
import {
  getPushPermissionQueryOptions,
  requestPushPermission,
} from "./push-permission";

/** Shows only while this phone does not allow notifications. */
export function PushPermissionCard() {
  const { push } = useServices();
  const { data: permission } = useQuery(getPushPermissionQueryOptions(push));

  if (!permission || permission === "granted") {
    return null;
  }
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <IconTile icon="bell-off" tone="warning" />
        <View className="flex-1">
          <Text variant="bodyStrong">Notifications are off</Text>
          <Text color="muted-foreground" variant="caption">
            Allow them on this phone to hear about messages and sessions while
            Sutura is closed.
          </Text>
        </View>
      </View>
      {permission === "denied" ? (
        <Button label="Open settings" onPress={openSettings} />
      ) : (
        <Button
          label="Turn on notifications"
          onPress={() => requestPushPermission(push)}
        />
      )}
    </Card>
  );
}
