// With SCREENSHOT_DIR set, each state is also saved there as a picture.
import AxeBuilder from "@axe-core/playwright";

import { button, field, openPlanner } from "./support/app.js";
import { importMadridPrices } from "./support/driving.js";
import { expect, test } from "./support/fixtures.js";
import { layoutFaults, setTextSize } from "./support/layout.js";
import { tours } from "./support/tours.js";

const VIEWS = [
  { width: 320, text: 100 },
  { width: 1280, text: 100 },
  { width: 320, text: 200 },
  { width: 390, text: 200 },
  { width: 390, text: 100 },
];

async function checkView(page, name, { width, text }) {
  await page.setViewportSize({ width, height: 844 });
  await setTextSize(page, text);
  await expect.soft
    .poll(() => layoutFaults(page), {
      message: `${name}, ${width} wide, text ${text}%`,
      timeout: 3000,
    })
    .toEqual([]);
  if (!process.env.SCREENSHOT_DIR) return;
  await page.setViewportSize({ width, height: text * 15 });
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${width}-${text}/${name}.png` });
  await page.setViewportSize({ width, height: 844 });
}

test.beforeAll(({ backend }) => importMadridPrices(backend));

for (const colorScheme of ["light", "dark"]) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    for (const [tourName, tour] of Object.entries(tours)) {
      test(`${tourName}: every state fits, and axe finds nothing`, async ({ page }) => {
        test.setTimeout(300_000);
        await tour(page, async (state) => {
          for (const view of VIEWS) await checkView(page, `${state}, ${colorScheme}`, view);
          const { violations } = await new AxeBuilder({ page }).analyze();
          const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
          expect.soft(found, state).toEqual([]);
        });
      });
    }
  });
}

test("the keyboard reaches the controls, and shows where it is", async ({ page }) => {
  await openPlanner(page);
  await button(page, "Back").focus();
  const reached = [];
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press("Tab");
    const { name, ring } = await page.evaluate(() => {
      const focused = document.activeElement;
      const ringed = focused.matches("input") ? focused.parentElement : focused;
      return { name: focused.ariaLabel, ring: getComputedStyle(ringed).outline };
    });
    expect(ring, name).toMatch(/solid 2px/);
    reached.push(name);
  }
  expect(reached).toEqual(
    expect.arrayContaining(["Start", "Destination", "Reverse", "There and back"]),
  );

  await page.getByRole("checkbox", { name: "There and back" }).press("Space");
  await expect(field(page, "Distance one way")).toBeVisible();
});
