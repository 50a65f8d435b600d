import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { ProviderFeatures } from "@/features/verification/provider-features";
import { useVerificationForm } from "@/features/verification/use-verification-form";
import {
  VerificationFields,
  VerificationFormFooter,
} from "@/features/verification/verification-fields";
import { useCurrentUser } from "@/lib/auth/current-user";
import { formatStepNumber, useOnboardingStore } from "./onboarding-steps";

const STEP_NUMBER = formatStepNumber("VerificationSetup", "provider");

function SubmissionStep() {
  const navigation = useNavigation();
  const verificationForm = useVerificationForm(null);

  function skipVerification() {
    useOnboardingStore.setState({ hasSkippedVerification: true });
    navigation.navigate("ProfileSetup");
  }

  return (
    <StepScreen
      action={
        <Button
          isCompact
          label="Skip for now"
          onPress={skipVerification}
          variant="link"
        />
      }
      description="Our staff check every Provider. You can also do this later, from the Menu."
      footer={<VerificationFormFooter verificationForm={verificationForm} />}
      overline={STEP_NUMBER}
      title="Get verified"
    >
      <VerificationFields verificationForm={verificationForm} />
    </StepScreen>
  );
}

export function VerificationSetupScreen() {
  const navigation = useNavigation();
  const { verification } = useCurrentUser();

  if (verification === "none") {
    return <SubmissionStep />;
  }
  return (
    <StepScreen
      description="We’ll notify you of the decision. You can post, follow and chat while you wait."
      footer={
        <Button
          label="Continue"
          onPress={() => navigation.navigate("ProfileSetup")}
          trailingIcon="arrow-right"
        />
      }
      overline={STEP_NUMBER}
      title="We have your licence"
    >
      <ProviderFeatures />
    </StepScreen>
  );
}
