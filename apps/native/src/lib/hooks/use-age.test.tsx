import { buildUser } from "@test/records";
import { act, renderHook } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";
import { CurrentUserContext } from "@/lib/auth/current-user";
import { useAge } from "./use-age";

function CurrentUserWrapper({ children }) {
  return (
    <CurrentUserContext value={buildUser()}>{children}</CurrentUserContext>
  );
}

describe("useAge", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("advances while the component stays mounted", () => {
    const createdAt = new Date().toISOString();
    const { result } = renderHook(() => useAge(createdAt), {
      wrapper: CurrentUserWrapper,
    });

    act(() => jest.advanceTimersByTime(13 * millisecondsInMinute));

    expect(result.current).toBe("13 min");
  });
});
