import { View } from "react-native";
import { Text } from "@/components/ui/text";

interface LabelledValueProps {
  label: string;
  value: string;
}

export function LabelledValue({ label, value }: LabelledValueProps) {
  return (
    <View accessible>
      <Text color="muted-foreground" variant="caption">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
