import { expect } from "@playwright/test";
import { appOn } from "./app.js";

// Closes the app and opens it anew on the same device.
export async function restart({ page }, path) {
  const next = await page.context().newPage();
  await page.close();
  await next.goto(path);
  return appOn(next);
}

export function setAirplaneMode({ page }, isOn) {
  return page.context().setOffline(isOn);
}

// A headless page is always visible, so it is told otherwise.
function setVisibility({ page }, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  }, state);
}

export const sendToBackground = (app) => setVisibility(app, "hidden");
export const resume = (app) => setVisibility(app, "visible");

function storedText({ page }) {
  return page.evaluate(() => Object.entries(localStorage).flat().join("\n"));
}

export async function expectStored(app, ...texts) {
  for (const text of texts) {
    await expect.poll(() => storedText(app)).toContain(text);
  }
}

export async function expectErased(app, ...texts) {
  for (const text of texts) {
    await expect.poll(() => storedText(app)).not.toContain(text);
  }
}

export function clipboardText({ page }) {
  return page.evaluate(() => navigator.clipboard.readText());
}

// For what is gone too soon to poll for. Answers a function that lists the text of each
// element matching `selector` that has been in the page since.
export async function recordAppearances({ page }, selector) {
  const seen = await page.evaluateHandle((wanted) => {
    const nodes = new Set();
    new MutationObserver(() => {
      for (const node of document.querySelectorAll(wanted)) nodes.add(node);
    }).observe(document.body, { childList: true, subtree: true });
    return nodes;
  }, selector);
  return () =>
    seen.evaluate((nodes) => [...nodes].map((node) => node.textContent));
}
