import type { CurrentUser } from "@/lib/auth/current-user";
import { createUserStore } from "@/lib/storage/user-stores";

type OnboardingStep = "RoleChoice" | "VerificationSetup" | "ProfileSetup";

const PROVIDER_STEPS: OnboardingStep[] = [
  "RoleChoice",
  "VerificationSetup",
  "ProfileSetup",
];
const SUPPORTER_STEPS: OnboardingStep[] = ["RoleChoice", "ProfileSetup"];

export const useOnboardingStore = createUserStore({
  name: "onboarding",
  initialState: { hasSkippedVerification: false },
});

export function formatStepNumber(
  step: OnboardingStep,
  role: CurrentUser["role"]
): string {
  const steps = role === "provider" ? PROVIDER_STEPS : SUPPORTER_STEPS;
  return `Step ${steps.indexOf(step) + 1} of ${steps.length}`;
}

/** Returns the steps up to the one at which the user left. */
export function listReachedSteps({
  role,
  verification,
}: CurrentUser): OnboardingStep[] {
  if (role !== "provider") {
    return role ? SUPPORTER_STEPS : ["RoleChoice"];
  }
  return verification !== "none" ||
    useOnboardingStore.getState().hasSkippedVerification
    ? PROVIDER_STEPS
    : ["RoleChoice", "VerificationSetup"];
}
