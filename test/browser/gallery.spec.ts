import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { GALLERY_STATES } from "@/dev/gallery/allStates";
import { openGalleryState } from "@/dev/gallery/galleryState";
import { emulateScreen, GALLERY_VARIANTS } from "@/dev/gallery/variants";

/** Lists the texts that run past a side of the screen or of the box that clips them. */
function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Words are measured, because the space that ends a line hangs outside its box.
    function listWordBounds(textElement: HTMLElement): DOMRect[] {
      const textNodes = [...textElement.childNodes].filter((node) => node instanceof Text);
      return textNodes.flatMap((node) =>
        [...node.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getBoundingClientRect();
        }),
      );
    }

    function isOverflowing(textElement: HTMLElement): boolean {
      const wordBounds = listWordBounds(textElement);
      const left = Math.min(...wordBounds.map((bounds) => bounds.left));
      const right = Math.max(...wordBounds.map((bounds) => bounds.right));
      for (let box: HTMLElement | null = textElement; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === "auto") return false;
        const bounds = box.getBoundingClientRect();
        if (overflowX !== "visible" && (left < bounds.left - 1 || right > bounds.right + 1))
          return true;
      }
      return false;
    }
    const textElements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)'),
    ];
    return textElements
      .filter(
        (element) =>
          element.checkVisibility() && element.innerText.trim() && isOverflowing(element),
      )
      .map((element) => element.innerText);
  });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const TIGHTEST_VARIANTS = GALLERY_VARIANTS.filter(
  ({ name }) => name === "small" || name === "font-200",
);

for (const state of GALLERY_STATES) {
  for (const variant of TIGHTEST_VARIANTS) {
    test(`${state.name} passes the overflow and accessibility audit (${variant.name})`, async ({
      page,
    }) => {
      await emulateScreen(page, variant.screen);
      await openGalleryState(page, state, variant.options);

      // Polled, because text that is still fading in has too little contrast.
      await expect
        .poll(async () => [
          ...(await listOverflowingTexts(page)),
          ...(await listSeriousViolations(page)),
        ])
        .toEqual([]);
    });
  }
}

test("the audit finds text that overflows", async ({ page }) => {
  await page.setContent(
    '<p style="width: 20px; overflow: hidden"><span dir="auto">Overflowing</span></p>',
  );

  expect(await listOverflowingTexts(page)).toEqual(["Overflowing"]);
});

test("the audit finds a button without a label", async ({ page }) => {
  await page.setContent("<button></button>");

  expect(await listSeriousViolations(page)).toContain("button-name: <button></button>");
});
