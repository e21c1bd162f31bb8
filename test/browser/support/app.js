import { expect } from "@playwright/test";

// A name is matched whole, unless it is a pattern.
function controlsIn(scope) {
  const byRole = (role) => (name) =>
    scope.getByRole(role, { name, exact: true });
  return {
    button: byRole("button"),
    checkbox: byRole("checkbox"),
    field: (name) => byRole("textbox")(name).or(byRole("searchbox")(name)),
    heading: byRole("heading"),
    image: byRole("img"),
    meter: byRole("progressbar"),
    radio: byRole("radio"),
    tab: byRole("tab"),
    toggle: (title) => byRole("switch")(new RegExp(`^${title}`)),
    text: (words) =>
      scope.getByText(words, { exact: true }).filter({ visible: true }),
  };
}

// What a person sees and does on one device. A sheet or a dialog is an `overlay`.
export function appOn(page) {
  const screen = controlsIn(page.locator("#root"));
  const dialog = page.getByRole("dialog");
  const overlay = controlsIn(dialog);
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  const rows = shown("task-row");
  const row = (title) =>
    rows.filter({
      has: page.getByRole("checkbox", { name: title, exact: true }),
    });
  const switcher = screen.button(/, switch space$/);

  async function expectSettled(title, checked) {
    const settled = `[aria-checked=${checked}]:not([aria-busy=true])`;
    await expect(
      screen.checkbox(title).and(page.locator(settled)),
    ).toBeVisible();
  }

  async function setTick(title, checked) {
    await screen.checkbox(title).click();
    await expectSettled(title, checked);
  }

  return {
    ...screen,
    page,
    dialog,
    overlay,
    rows,
    row,
    switcher,
    main: page.getByRole("main"),
    toast: page.getByRole("region", { name: "Message" }),
    banner: page.getByRole("region", { name: "Offline" }),
    total: shown("star-total"),
    inviteCode: shown("invite-code"),
    winners: shown("winners"),
    filter: (title) => screen.radio(new RegExp(`^${title}, \\d+ to do$`)),
    member: (name) => screen.button(new RegExp(`^${name} (Admin|Member)$`)),

    // These wait for the server's answer to a tick.
    expectSettled,
    tick: (title) => setTick(title, true),
    untick: (title) => setTick(title, false),

    openTask: (title) => row(title).getByRole("button").first().click(),
    openHandOver: (title) =>
      row(title).getByRole("button", { name: "Reassign" }).click(),

    async startTask(title) {
      await screen.button("New task").click();
      await screen.field("Title").fill(title);
    },

    async pickAssignee(name) {
      await screen.button(/^Assignee: .* \(you\)$/).click();
      await overlay.radio(new RegExp(`^${name}`)).click();
    },

    async save() {
      await screen.button("Save").click();
      await expect(screen.button("Save")).toBeHidden();
    },

    // `warning` is what the dialog must say will happen.
    async confirm(action, warning) {
      await expect(dialog).toContainText(warning);
      await overlay.button(action).click();
      await expect(dialog).toBeHidden();
    },

    async join(code) {
      await screen.field("Invite code").fill(code);
      await screen.button("Join group").click();
    },

    async switchTo(spaceName) {
      await switcher.click();
      await dialog.getByRole("radio", { name: `${spaceName},` }).click();
      await expect(switcher).toContainText(spaceName);
    },

    // The section headings and task titles on screen, top to bottom.
    outline: () =>
      page
        .getByRole("heading", { level: 2 })
        .or(page.getByRole("checkbox"))
        .evaluateAll((nodes) =>
          nodes.map((node) => node.ariaLabel ?? `# ${node.textContent}`),
        ),

    // Rank, name and stars of each row of the board, such as "1 Ben 3".
    async standings() {
      const texts = await shown("board-row").allInnerTexts();
      return texts.map((text) => {
        const [rank, , name, , stars] = text.split(/\n+/);
        return `${rank} ${name.replace(" (you)", "")} ${stars}`;
      });
    },
  };
}
