import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { Text } from "@/components/ui/text";
import { useSignOut } from "@/features/auth/use-sign-out";
import { updateCurrentUser, useCurrentUser } from "@/lib/auth/current-user";
import { formatStepNumber, listReachedSteps } from "./onboarding-steps";
import { RoleCard } from "./role-card";

export function RoleChoiceScreen() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const currentUser = useCurrentUser();
  const [reachedSteps] = useState(() => listReachedSteps(currentUser));
  const [role, setRole] = useState(currentUser.role);
  const hasSubmittedLicence = currentUser.verification !== "none";
  const saveRole = useMutation({
    mutationFn: () => updateCurrentUser({ role }),
    onSuccess: () =>
      navigation.navigate(
        role === "provider" ? "VerificationSetup" : "ProfileSetup"
      ),
  });

  // Onboarding resumes where it was left.
  useEffect(() => {
    for (const step of reachedSteps.slice(1)) {
      navigation.navigate(step);
    }
  }, [reachedSteps, navigation]);

  return (
    <StepScreen
      action={
        <Button isCompact label="Sign out" onPress={signOut} variant="link" />
      }
      footer={
        <Button
          isDisabled={!role}
          isLoading={saveRole.isPending}
          label="Continue"
          onPress={saveRole.mutate}
          trailingIcon="arrow-right"
        />
      }
      overline={formatStepNumber("RoleChoice", role)}
      title="How will you take part?"
    >
      <View aria-label="Role" className="gap-3" role="radiogroup">
        <RoleCard
          description="You give surgical, anaesthetic or theatre care. Get verified to host sessions, run groups and log cases."
          icon="scissors"
          isSelected={role === "provider"}
          onSelect={() => setRole("provider")}
          title="Provider"
        />
        {hasSubmittedLicence ? null : (
          <RoleCard
            description="You study, fund or champion surgery. Post, follow, chat and join groups."
            icon="heart"
            isSelected={role === "supporter"}
            onSelect={() => setRole("supporter")}
            title="Supporter"
          />
        )}
      </View>
      <Text className="text-center" color="muted-foreground" variant="caption">
        {hasSubmittedLicence
          ? "You’ve sent your licence, so you’re joining as a Provider."
          : "A Supporter can become a Provider later."}
      </Text>
    </StepScreen>
  );
}
