import { toFileNamePart } from "../fileName";

describe("toFileNamePart", () => {
  it("removes characters that file systems reject", () => {
    expect(toFileNamePart('R&D <Lab>: "A/B"\n')).toBe("R&D Lab A B");
  });

  it("keeps accented and non-Latin letters", () => {
    expect(toFileNamePart("Niño 実習生")).toBe("Niño 実習生");
  });

  it("truncates between characters, not inside a surrogate pair", () => {
    expect(toFileNamePart(`a${"🎓".repeat(60)}`)).toBe(`a${"🎓".repeat(47)}`);
  });
});
