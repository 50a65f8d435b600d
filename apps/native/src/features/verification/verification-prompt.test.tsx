import { createErrorResponse, mockApi } from "@test/mock-api";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import { Button } from "@/components/ui/button";
import { api } from "@/lib/api/client";
import { usePromptOnRefusal } from "./use-prompt-on-refusal";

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
