import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        isCompact
        label="Terms of use"
        onPress={() => navigation.navigate("Terms")}
        variant="link"
      />
      <Button
        isCompact
        label="Privacy notice"
        onPress={() => navigation.navigate("PrivacyNotice")}
        variant="link"
      />
    </View>
  );
}
