import { createErrorResponse, mockApi } from "@test/mock-api";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Button } from "@/components/ui/button";
import { api } from "@/lib/api/client";
import { usePromptOnRefusal } from "./use-prompt-on-refusal";
import { VerificationGuard } from "./verification-prompt";

const refuseRequest = () => createErrorResponse(403, "verification_required");

function QueryScreen() {
  usePromptOnRefusal();
  api.useQuery("get", "/cases");
  api.useQuery("get", "/cases", { params: { query: { limit: 1 } } });
  return null;
}

function MutationScreen() {
  usePromptOnRefusal();
  const update = api.useMutation("patch", "/me");
  return (
    <Button
      label="Offer mentoring"
      onPress={() => update.mutate({ body: { isOpenToMentoring: true } })}
    />
  );
}

function GuardedScreen() {
  return (
    <VerificationGuard>
      <Text>New case</Text>
    </VerificationGuard>
  );
}

describe("VerificationGuard", () => {
  it.each([
    ["none", "Finish verification first"],
    ["pending", "Finish verification first"],
    ["rejected", "Finish verification first"],
    ["verified", "New case"],
  ])("with verification %s shows '%s'", (verification, expectedText) => {
    const isVerified = verification === "verified";

    renderScreen(GuardedScreen, {
      currentUser: buildUser({ role: "provider", verification, isVerified }),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a 403 of a provider route", () => {
  beforeEach(() => {
    mockApi({ "GET /cases": refuseRequest, "PATCH /me": refuseRequest });
  });

  it("opens one prompt for several refused queries", async () => {
    renderScreen(QueryScreen);

    expect(
      await screen.findAllByText("Finish verification first", {
        includeHiddenElements: true,
      })
    ).toHaveLength(1);
  });

  it("leads from a refused mutation to Verification", async () => {
    const { onNavigate } = renderScreen(MutationScreen);

    fireEvent.press(screen.getByRole("button", { name: "Offer mentoring" }));
    fireEvent.press(
      await screen.findByRole("button", { name: "Get verified" })
    );

    expect(onNavigate).toHaveBeenCalledWith({ name: "Verification" });
  });
});
