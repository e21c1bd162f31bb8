import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

export const SMALL_PHONE = { width: 320, height: 640 };

async function violationsOn(page) {
  // The app has no frames, so axe needs no second page to gather its results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

// Runs in the page. Text that ends in an ellipsis is cut on purpose.
function findOverflows() {
  const overflows = (node) => {
    const { left, right, width } = node.getBoundingClientRect();
    if (width === 0) return false;
    if (left < -1 || right > innerWidth + 1) return true;
    const { overflowX, textOverflow } = getComputedStyle(node);
    const isText = node.children.length === 0 && textOverflow !== "ellipsis";
    return (
      (isText || overflowX === "auto") &&
      node.scrollWidth > node.clientWidth + 1
    );
  };
  return [
    ...document.querySelectorAll(
      ":is(#root, [role=dialog]) :not(input, svg *)",
    ),
  ]
    .filter(overflows)
    .map((node) => `<${node.localName}> ${node.textContent.slice(0, 60)}`);
}

// Waits for `landmark`, then checks what is on screen: nothing overflows sideways, and axe passes in both themes.
export function audit({ page }, name, landmark) {
  return test.step(name, async () => {
    await expect(landmark).toBeVisible();
    expect
      .soft(await page.evaluate(findOverflows), `${name}, overflow`)
      .toEqual([]);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByTestId("app-frame")).toHaveCSS(
        "color-scheme",
        colorScheme,
      );
      expect
        .soft(await violationsOn(page), `${name}, ${colorScheme}`)
        .toEqual([]);
    }
  });
}
