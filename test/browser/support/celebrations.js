import { expect } from "@playwright/test";

// Marks them as seen on another device, so that no card covers the screen under test.
export async function skipCelebrations(person, group) {
  const { celebrations } = await person.listCelebrations(group.id);
  for (const { key } of celebrations) {
    await person.claimCelebration(group.id, key);
  }
}

export async function acknowledge(app, title) {
  await expect(app.overlay.heading(title)).toBeVisible();
  await app.overlay.button("Continue").click();
}
