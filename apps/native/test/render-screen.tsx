import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import { AppProviders } from "@/app-providers";
import { SheetHost } from "@/components/ui/sheet";
import { CurrentUserContext } from "@/lib/auth/current-user";
import { createMockServices } from "./mock-services";
import { buildUser } from "./records";

const Stack = createNativeStackNavigator();

/** Renders a screen above an empty one named Previous. onNavigate receives { name, params } of any other screen that it opens. */
export function renderScreen(
  Component,
  { params, currentUser = buildUser(), services = createMockServices() } = {}
) {
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  render(
    <AppProviders services={services}>
      <CurrentUserContext value={currentUser}>
        <NavigationContainer
          initialState={{
            routes: [{ name: "Previous" }, { name: "Subject", params }],
          }}
          onUnhandledAction={(action) =>
            onNavigate({
              name: action.payload?.name,
              params: action.payload?.params,
            })
          }
          ref={navigationRef}
        >
          <SheetHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen component={Component} name="Subject" />
            </Stack.Navigator>
          </SheetHost>
        </NavigationContainer>
      </CurrentUserContext>
    </AppProviders>
  );
  return { services, navigationRef, onNavigate };
}
