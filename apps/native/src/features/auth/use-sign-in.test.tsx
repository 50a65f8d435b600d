import { createErrorResponse, mockApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { buildUser } from "@test/records";
import { act, renderHook } from "@testing-library/react-native";
import { AppProviders } from "@/app-providers";
import { useSignIn } from "./use-sign-in";

describe("useSignIn", () => {
  it.each([
    { status: 503, code: "service_unavailable", expectedRequestCount: 1 },
    { status: 401, code: "unauthenticated", expectedRequestCount: 2 },
  ])("requests tokens $expectedRequestCount times when the profile fails once with $status", async ({
    status,
    code,
    expectedRequestCount,
  }) => {
    mockApi({
      "GET /me": jest
        .fn(() => buildUser())
        .mockReturnValueOnce(createErrorResponse(status, code)),
    });
    const requestTokens = jest.fn(async () => ({
      data: { accessToken: "access", refreshToken: "refresh" },
    }));
    const services = createMockServices();
    const { result } = renderHook(() => useSignIn(requestTokens, jest.fn()), {
      wrapper: ({ children }) => (
        <AppProviders services={services}>{children}</AppProviders>
      ),
    });
    const submitCode = () => result.current.mutateAsync({ code: "123456" });
    await act(() => expect(submitCode()).rejects.toThrow());

    await act(submitCode);

    expect(requestTokens).toHaveBeenCalledTimes(expectedRequestCount);
  });
});
