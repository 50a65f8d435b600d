import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { DiscBackdrop } from "@/components/ui/step-screen";
import { Stitch } from "@/components/ui/stitch";
import { Text } from "@/components/ui/text";
import { LegalLinks } from "@/features/legal/legal-links";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";

const STITCH_PATH = "M4 20C60-24 72 70 108 108S186 112 222 112S262 170 330 215";
// In a shorter window, or with larger text, the wordmark would cut STITCH_PATH off.
const MIN_TALL_WINDOW_HEIGHT = 780;
const FLAT_STITCH_PATH = "M4 20C50-14 76 40 112 52S190 20 330 60";

// Above this, the tagline would take a third line.
const MAX_TAGLINE_SCALE = 1.15;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Screen backdrop={<DiscBackdrop />}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="min-h-28 grow-[2] overflow-hidden px-7 pt-10">
          <Image
            accessibilityLabel=""
            source={require("../../../assets/logo.png")}
            style={{ width: 60, height: 60 }}
          />
          <View className="absolute top-14 left-[108px]">
            <Stitch
              height={220}
              path={isTallWindow ? STITCH_PATH : FLAT_STITCH_PATH}
              width={334}
            />
          </View>
        </View>
        <View className="grow px-7 pb-6">
          <Text color="primary" variant="wordmark">
            Sutura
          </Text>
          <Text maxFontSizeMultiplier={MAX_TAGLINE_SCALE} variant="tagline">
            No surgeon should{"\n"}work{" "}
            <Text color="accent-text" variant="taglineEmphasis">
              alone.
            </Text>
          </Text>
          <Text className="mt-4 max-w-72" color="muted-foreground">
            Ask, teach and operate with verified colleagues around the world.
          </Text>
        </View>
        <View className="gap-3 px-7">
          <Button
            label="Create account"
            onPress={() => navigation.navigate("Register")}
            trailingIcon="arrow-right"
          />
          <Button
            label="Sign in"
            onPress={() => navigation.navigate("SignIn")}
            variant="secondary"
          />
        </View>
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}
