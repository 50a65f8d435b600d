import { QueryClientProvider } from "@tanstack/react-query";
import { mockApi } from "@test/mock-api";
import { buildUser } from "@test/records";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { getProfileQueryOptions, useFollowMutation } from "./profile-queries";

const PROFILE = buildUser({ isFollowed: false, followerCount: 2 });

function QueryProvider({ children }) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

describe("useFollowMutation", () => {
  it("rolls back a follow that the server refuses", async () => {
    const { queryKey } = getProfileQueryOptions(PROFILE.id);
    queryClient.setQueryData(queryKey, PROFILE);
    mockApi({});
    const { result } = renderHook(() => useFollowMutation(PROFILE.id), {
      wrapper: QueryProvider,
    });

    act(() => result.current.mutate(true));
    await waitFor(() => expect(result.current.isError).toBe(true));

    expect(queryClient.getQueryData(queryKey)).toEqual(PROFILE);
  });
});
