import { resolveLanguage } from "../createI18n";
import { en } from "../locales/en";
import { fil } from "../locales/fil";

function flattenTexts(tree: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(locale: object) {
  return Object.fromEntries(
    flattenTexts(locale).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))]
        .filter((name) => name !== "{{count}}" || !key.endsWith("_one"))
        .sort(),
    ]),
  );
}

it("Filipino texts have the placeholders of the English ones", () => {
  expect(listPlaceholders(fil)).toEqual(listPlaceholders(en));
});

// Hermes has no plural rules and picks "one" for 1 only, while CLDR's Filipino "one" covers most numbers.
it("Filipino plural forms are identical", () => {
  const texts = new Map(flattenTexts(fil));
  const differingKeys = [...texts.keys()].filter(
    (key) => texts.get(key) !== texts.get(key.replace(/_one$/, "_other")),
  );

  expect(differingKeys).toEqual([]);
});

it.each([
  ["system", ["fil", "en"], "fil"],
  ["system", ["tl"], "fil"],
  ["system", ["ceb", "fil"], "fil"],
  ["system", ["de"], "en"],
  ["en", ["fil"], "en"],
] as const)(
  "resolveLanguage turns %s on a phone set to %j into %s",
  (setting, codes, expectedLanguage) => {
    expect(resolveLanguage(setting, [...codes])).toBe(expectedLanguage);
  },
);
