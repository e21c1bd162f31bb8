import { expect } from "@playwright/test";

export async function swipeRight(row, distance) {
  const { mouse } = row.page();
  await row.hover({ position: { x: 30, y: 30 } });
  const { x, y } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + 30 + distance, y + 30, { steps: 10 });
  await mouse.up();
}

// A virtualised list grows as it is scrolled, so one turn of the wheel is not enough.
export async function scrollDownTo(target) {
  const { mouse } = target.page();
  await mouse.move(195, 500);
  await expect(async () => {
    await mouse.wheel(0, 1500);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
