import { addTask } from "../support/tasks.js";
import { expectErased, expectStored } from "./support/device.js";
import { expect, test } from "./support/fixtures.js";

const LOSSES = {
  "is removed": ({ ann, ben, flat }) => ann.removeMember(flat.id, ben.id),
  "sees the group deleted": ({ ann, flat }) => ann.deleteGroup(flat.id),
};

// Each leaves the app somewhere in the group, and may answer what to do after the loss.
const SITUATIONS = {
  "with a sheet open": (app, title) => app.openHandOver(title),
  "while typing a task": (app) => app.startTask("Half a thought"),
  async "while the app is closed"({ page }) {
    await page.goto("about:blank");
    return () => page.goto("/");
  },
};

for (const [loss, lose] of Object.entries(LOSSES)) {
  for (const [situation, arrange] of Object.entries(SITUATIONS)) {
    test(`a member who ${loss} ${situation} lands in Personal, and its data leaves the device`, async ({
      open,
      ann,
      ben,
      flat,
    }) => {
      const { title } = await addTask(ann, flat.id);
      const app = await open(ben, { group: flat });
      await expectStored(app, title, flat.inviteCode, '"unreadCount"');
      const comeBack = await arrange(app, title);
      await lose({ ann, ben, flat });
      await comeBack?.();

      await expect(app.toast).toHaveText("You're no longer in Flat 3B.");
      await expect(app.switcher).toContainText("Personal");
      await expect(app.dialog).toBeHidden();
      await expectErased(app, title, flat.name, flat.inviteCode);
    });
  }
}
