import { describe, expect, it } from "vitest";
import {
  formatCountdown,
  formatDuration,
  formatTimeRange,
  getJoinState,
  getSessionTag,
} from "./surgical-sessions";

const SESSION = {
  startAt: "2027-01-12T13:30:00Z",
  durationMin: 45,
  status: "scheduled",
} as const;

describe("getJoinState", () => {
  it.each([
    ["13:19:59", "early"],
    ["13:20:00", "open"],
    ["14:14:59", "open"],
    ["14:15:00", "closed"],
  ])("at %s is %s", (time, expectedState) => {
    expect(getJoinState(SESSION, new Date(`2027-01-12T${time}Z`))).toBe(
      expectedState
    );
  });

  it.each([
    "ended",
    "cancelled",
  ] as const)("is closed inside the window when the status is %s", (status) => {
    expect(
      getJoinState({ ...SESSION, status }, new Date(SESSION.startAt))
    ).toBe("closed");
  });
});

describe("getSessionTag", () => {
  it.each([
    ["2027-01-11T00:00:00Z", "Reply needed"],
    ["2027-01-13T00:00:00Z", "Ended"],
  ])("labels a pending invitation at %s as %s", (now, expectedLabel) => {
    expect(
      getSessionTag({ ...SESSION, ownResponse: "pending" }, new Date(now)).label
    ).toBe(expectedLabel);
  });
});

describe("formatTimeRange", () => {
  it.each([
    ["Africa/Blantyre", "Tue 12 Jan, 15:30 – 16:15"],
    ["Australia/Brisbane", "Tue 12 Jan, 23:30 – Wed 00:15"],
  ])("in %s is %s", (timeZone, expectedText) => {
    expect(formatTimeRange(SESSION, timeZone)).toBe(expectedText);
  });
});

describe("formatDuration", () => {
  it.each([
    [90, "90 min"],
    [120, "2 h"],
    [125, "2 h 05"],
  ])("formats %i as %s", (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });
});

describe("formatCountdown", () => {
  it.each([
    ["2027-01-08T12:00:00Z", "Starts 12 Jan at 15:30"],
    ["2027-01-11T21:00:00Z", "Starts tomorrow at 15:30"],
    ["2027-01-11T22:30:00Z", "Starts at 15:30"],
    ["2027-01-12T13:22:30Z", "Starts in 8 min"],
    ["2027-01-12T13:30:00Z", "In progress"],
  ])("at %s is %s", (now, expectedText) => {
    expect(formatCountdown(SESSION, "Africa/Blantyre", new Date(now))).toBe(
      expectedText
    );
  });
});
