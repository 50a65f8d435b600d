import {
  StackActions,
  type StaticScreenProps,
  useFocusEffect,
  useNavigation,
} from "@react-navigation/native";
import { useCallback } from "react";

/** Receives a link to a tab that the user lacks. Its guard shows the prompt until the tab exists. */
export function ProviderTabRedirect({
  route,
}: StaticScreenProps<{ tabName: string }>) {
  const navigation = useNavigation();
  const { tabName } = route.params;

  useFocusEffect(
    useCallback(() => {
      navigation.dispatch(
        StackActions.popTo("Home", {
          screen: "Tabs",
          params: { screen: tabName },
        })
      );
    }, [navigation, tabName])
  );

  return null;
}
