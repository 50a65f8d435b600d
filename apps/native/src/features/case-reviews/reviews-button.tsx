import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/ui/button";
import { api } from "@/lib/api/client";

export function ReviewsButton() {
  const navigation = useNavigation();
  const { data } = api.useQuery("get", "/case-reviews/pending-count");
  return (
    <Button
      isCompact
      label={data?.count ? `${data.count} to review` : "Reviews"}
      onPress={() => navigation.navigate("CaseReviews")}
      variant={data?.count ? "soft" : "secondary"}
    />
  );
}
