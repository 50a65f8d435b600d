import { afterEach, describe, expect, it, vi } from "vitest";
import { formatAge, formatTime, getWallClock } from "./time";

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("getWallClock", () => {
  it("is right when the result falls in the device's DST gap", () => {
    vi.stubEnv("TZ", "America/New_York");

    expect(formatTime("2027-03-14T00:30:00Z", "Africa/Blantyre")).toBe("02:30");
  });

  it("moves to the next date in a zone that is ahead", () => {
    expect(getWallClock("2027-01-08T23:30:00Z", "Asia/Kathmandu")).toEqual({
      date: "2027-01-09",
      time: "05:15",
    });
  });

  it("uses UTC for a zone that the runtime lacks", () => {
    expect(formatTime("2027-01-08T00:05:00Z", "Mars/Olympus")).toBe("00:05");
  });
});

describe("formatAge", () => {
  it.each([
    ["2027-01-08T12:03:00Z", "Just now"],
    ["2027-01-08T11:48:00Z", "12 min"],
    ["2027-01-08T09:30:00Z", "2 h"],
    ["2027-01-05T11:00:00Z", "3 d"],
    ["2026-12-31T23:00:00Z", "1 Jan 2027"],
  ])("formats %s as %s", (instant, expectedText) => {
    expect(
      formatAge(instant, "Asia/Tokyo", new Date("2027-01-08T12:00:00Z"))
    ).toBe(expectedText);
  });
});
