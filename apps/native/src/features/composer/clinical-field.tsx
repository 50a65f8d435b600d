import { View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { SwitchRow } from "@/components/ui/switch-row";
import type { PostSettings } from "@/features/drafts/use-draft";

interface ClinicalFieldProps {
  consentError?: string;
  isDisabled: boolean;
  onChange: (change: Partial<PostSettings>) => void;
  settings: PostSettings;
}

export function ClinicalField({
  settings,
  onChange,
  consentError,
  isDisabled,
}: ClinicalFieldProps) {
  return (
    <Card className="px-4">
      <SwitchRow
        description="For verified Providers only. Photos are blurred until tapped."
        isDisabled={isDisabled}
        isOn={settings.isClinical}
        label="Clinical post"
        onChange={(isClinical) =>
          onChange({ isClinical, hasPatientConsent: false })
        }
      />
      {settings.isClinical ? (
        <>
          <Divider />
          <View className="py-2">
            <Field error={consentError}>
              <Checkbox
                isChecked={settings.hasPatientConsent}
                label="The patient has consented to sharing this."
                onChange={(hasPatientConsent) =>
                  onChange({ hasPatientConsent })
                }
              />
            </Field>
          </View>
        </>
      ) : null}
    </Card>
  );
}
