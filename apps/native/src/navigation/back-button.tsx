import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { IconButton } from "@/components/ui/icon-button";

/** Renders nothing on the first screen of its stack. */
export function BackButton() {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    (state) => state.routes[0]?.key === route.key
  );
  return isFirstScreen ? null : (
    <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
  );
}
