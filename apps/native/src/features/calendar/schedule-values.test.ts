import {
  buildScheduleSchema,
  getDefaultSchedule,
  getScheduleValues,
  getTimeSpan,
} from "./schedule-values";

describe("getDefaultSchedule", () => {
  it.each([
    [undefined, { date: "2027-01-09", time: "00:00" }],
    ["2027-01-08", { date: "2027-01-09", time: "00:00" }],
    ["2027-02-30", { date: "2027-01-09", time: "00:00" }],
    ["2027-01-12", { date: "2027-01-12", time: "09:00" }],
  ])("at 23:20 in Tokyo with requestedDate %s starts at %j", (requestedDate, expectedStart) => {
    expect(
      getDefaultSchedule(
        "Asia/Tokyo",
        requestedDate,
        new Date("2027-01-08T14:20:00Z")
      )
    ).toMatchObject(expectedStart);
  });
});

describe("getTimeSpan", () => {
  it("keeps an unchanged start in the repeated hour of a DST change", () => {
    const savedSpan = { startAt: "2027-11-07T06:30:00Z", durationMin: 60 };
    const values = getScheduleValues(savedSpan, "America/New_York");

    expect(getTimeSpan(values, "America/New_York", savedSpan)).toEqual(
      savedSpan
    );
  });
});

describe("buildScheduleSchema", () => {
  it.each([
    "",
    "14",
    "481",
    "30.5",
    "abc",
  ])("refuses the duration %j", (durationMin) => {
    const schema = buildScheduleSchema(
      "UTC",
      { minimum: 15, maximum: 480 },
      "Sessions"
    );

    const { error } = schema.safeParse({
      date: "2027-01-12",
      time: "09:00",
      durationMin,
    });

    expect(error.issues).toMatchObject([
      { message: "Sessions can last from 15 minutes to 8 hours." },
    ]);
  });
});
