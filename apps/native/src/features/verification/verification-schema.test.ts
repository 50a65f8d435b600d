import { verificationSchema } from "./verification-schema";

const VALUES = {
  legalName: "Daniel Okafor",
  profession: "surgeon",
  specialty: "Urology",
  country: "US",
  npi: "",
  licenceNumber: "",
};

describe("verificationSchema", () => {
  it("accepts an NPI that was pasted with separators", () => {
    expect(
      verificationSchema.parse({ ...VALUES, npi: " 12345-678 93" }).npi
    ).toBe("1234567893");
  });

  it("drops the text of the hidden NPI field for another country", () => {
    expect(
      verificationSchema.parse({
        ...VALUES,
        country: "MW",
        npi: "123",
        licenceNumber: "CO/20418",
      }).npi
    ).toBe("");
  });

  it.each([
    [{ npi: "123" }, "npi"],
    [{}, "licenceNumber"],
    [{ country: "MW", npi: "1234567893" }, "licenceNumber"],
  ])("reports %j at %s", (changes, expectedField) => {
    const { error } = verificationSchema.safeParse({ ...VALUES, ...changes });

    expect(error.issues.map(({ path }) => path)).toEqual([[expectedField]]);
  });
});
