import { afterEach, describe, expect, it, vi } from "vitest";
import {
  formatAge,
  formatLocalTime,
  formatTime,
  formatZone,
  getCurrentZoneName,
  getInstant,
  getWallClock,
  isInDstGap,
} from "./time";

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("getCurrentZoneName", () => {
  it.each([
    ["Asia/Calcutta", "Asia/Kolkata"],
    ["Africa/Blantyre", "Africa/Blantyre"],
  ])("maps %s to %s", (timeZone, expectedName) => {
    expect(getCurrentZoneName(timeZone)).toBe(expectedName);
  });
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

describe("getInstant", () => {
  it("is right for a time that falls in the device's DST gap", () => {
    vi.stubEnv("TZ", "America/New_York");

    expect(
      getInstant({ date: "2027-03-14", time: "02:30" }, "Africa/Blantyre")
    ).toEqual(new Date("2027-03-14T00:30:00Z"));
  });

  it.each([
    ["America/New_York", "2027-03-14", "01:30", "2027-03-14T06:30:00Z"],
    ["America/New_York", "2027-03-14", "03:00", "2027-03-14T07:00:00Z"],
    ["America/New_York", "2027-11-07", "02:30", "2027-11-07T07:30:00Z"],
    ["Australia/Sydney", "2027-10-03", "01:30", "2027-10-02T15:30:00Z"],
    ["Australia/Sydney", "2027-04-04", "01:30", "2027-04-03T14:30:00Z"],
  ])("is right beside a transition: %s %s %s", (timeZone, date, time, expectedInstant) => {
    expect(getInstant({ date, time }, timeZone)).toEqual(
      new Date(expectedInstant)
    );
  });

  it("uses UTC for a zone that the runtime lacks", () => {
    expect(
      getInstant({ date: "2027-01-08", time: "09:00" }, "Mars/Olympus")
    ).toEqual(new Date("2027-01-08T09:00:00Z"));
  });
});

describe("isInDstGap", () => {
  it.each([
    ["2027-03-14", "02:30", true],
    ["2027-03-14", "03:00", false],
    ["2027-11-07", "01:30", false],
  ])("for %s %s in New York is %s", (date, time, isExpected) => {
    expect(isInDstGap({ date, time }, "America/New_York")).toBe(isExpected);
  });
});

describe("formatZone", () => {
  it.each([
    ["Africa/Blantyre", "Blantyre, UTC+2"],
    ["Asia/Kathmandu", "Kathmandu, UTC+5:45"],
    ["America/St_Johns", "St Johns, UTC−3:30"],
    ["Europe/London", "London, UTC"],
    ["UTC", "UTC"],
  ])("formats %s as %s", (timeZone, expectedText) => {
    expect(formatZone("2027-01-08T12:00:42Z", timeZone)).toBe(expectedText);
  });
});

describe("formatLocalTime", () => {
  it.each([
    ["2027-01-12T13:30:00Z", "22:30 in Tokyo"],
    ["2027-01-12T16:00:00Z", "Wed 01:00 in Tokyo"],
  ])("formats %s as %s", (instant, expectedText) => {
    expect(formatLocalTime(instant, "Asia/Tokyo", "Africa/Blantyre")).toBe(
      expectedText
    );
  });

  it("does not treat UTC as a city", () => {
    expect(formatLocalTime("2027-01-12T13:30:00Z", "UTC", "UTC")).toBe(
      "13:30 UTC"
    );
  });
});
