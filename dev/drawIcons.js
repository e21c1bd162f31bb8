// Redraws the PNGs in assets/ from assets/mark.svg: node dev/drawIcons.js
import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../test/support/chromium.js";

const DARK = "#111110";
const LIGHT = "#F7F6F3";

// `share` is the mark's part of the side. Android crops an adaptive icon to a circle of 61%.
const ICONS = {
  icon: { ink: LIGHT, ground: DARK, share: 0.74 },
  "adaptive-icon": { ink: LIGHT, share: 0.56 },
  "adaptive-icon-monochrome": { share: 0.56, filter: "brightness(0)" },
  "splash-light": { ink: DARK },
  "splash-dark": { ink: LIGHT },
  favicon: { ink: LIGHT, ground: DARK, share: 0.86, size: 192, radius: 40 },
};

const mark = await readFile("assets/mark.svg", "utf8");
const browser = await chromium.launch(chromiumOptions);

for (const [name, icon] of Object.entries(ICONS)) {
  const { size = 1024, share = 1, radius = 0 } = icon;
  const { ink = DARK, ground = "none", filter = "none" } = icon;
  const viewport = { width: size, height: size };
  const page = await browser.newPage({ viewport });
  await page.setContent(`
    <style>
      body { margin: 0; }
      div { background: ${ground}; border-radius: ${radius}px; display: grid; height: 100vh; place-items: center; }
      svg { color: ${ink}; filter: ${filter}; width: ${share * size}px; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
