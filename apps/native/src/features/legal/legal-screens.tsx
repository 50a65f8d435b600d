import {
  type LegalDocument,
  PRIVACY_NOTICE,
  TERMS_OF_USE,
} from "@sutura/domain/legal";
import { View } from "react-native";
import { HeaderCard } from "@/components/ui/header-card";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";

function LegalDocumentScreen({ title, summary, sections }: LegalDocument) {
  return (
    <ScrollScreen title="Legal">
      <HeaderCard description={summary} title={title} />
      {sections.map(({ heading, text }) => (
        <View className="gap-1 px-1 pt-2" key={heading}>
          <Text variant="section">{heading}</Text>
          <Text>{text}</Text>
        </View>
      ))}
    </ScrollScreen>
  );
}

export function TermsScreen() {
  return <LegalDocumentScreen {...TERMS_OF_USE} />;
}

export function PrivacyNoticeScreen() {
  return <LegalDocumentScreen {...PRIVACY_NOTICE} />;
}
