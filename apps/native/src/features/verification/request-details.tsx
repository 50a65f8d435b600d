import { PROFESSION_LABELS } from "@sutura/domain/verification";
import { clsx } from "clsx";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { useIsLargeText } from "@/components/ui/font-scale";
import { Text } from "@/components/ui/text";
import { MediaGallery } from "@/features/media/media-gallery";
import type { VerificationRequest } from "./use-verification-query";

export function RequestDetails({ request }: { request: VerificationRequest }) {
  const isLargeText = useIsLargeText();
  const rows = [
    { label: "Legal name", value: request.legalName },
    { label: "Profession", value: PROFESSION_LABELS[request.profession] },
    { label: "Specialty", value: request.specialty },
    { label: "Country", value: request.countryName },
    { label: "NPI", value: request.npi },
    { label: "Licence number", value: request.licenceNumber },
  ].filter(({ value }) => value);

  return (
    <Card className="px-4 pt-1 pb-4">
      {rows.map(({ label, value }, index) => (
        <View
          className={clsx(
            "py-3",
            isLargeText ? "flex-col" : "flex-row items-center gap-4",
            index > 0 && "border-border border-t"
          )}
          key={label}
        >
          <Text color="muted-foreground" variant="caption">
            {label}
          </Text>
          <Text className={isLargeText ? "text-left" : "flex-1 text-right"}>
            {value}
          </Text>
        </View>
      ))}
      <MediaGallery media={[request.document]} />
    </Card>
  );
}
