import { fireEvent, screen, within } from "@testing-library/react-native";
import { BackHandler, KeyboardAvoidingView, StyleSheet } from "react-native";
import { openApp, world } from "../support/app";
import {
  SCREEN,
  nativeViews,
  onAndroid,
  onIos,
  pressAndroidBack,
  setKeyboard,
  setSafeArea,
} from "../support/phone";
import { requestCode } from "../support/signIn";
import {
  button,
  field,
  heading,
  openSwitcher,
  openTab,
  settle,
  startTask,
  tap,
  text,
} from "../support/user";

const INSETS = { top: 59, bottom: 34, left: 7, right: 9 };
const KEYBOARD = 336;
// The padding of the bar that holds a screen's main action.
const BAR = 12;

// Jest lays nothing out, so an element's distance from an edge is read from its ancestors' padding.
function clearance(element, side) {
  const axis = ["Top", "Bottom"].includes(side) ? "Vertical" : "Horizontal";
  let total = 0;
  for (let node = element.parent; node; node = node.parent) {
    if (typeof node.type !== "string") continue;
    const style = StyleSheet.flatten(node.props.style) ?? {};
    total += style[`padding${side}`] ?? style[`padding${axis}`] ?? 0;
  }
  return total;
}

async function showKeyboard() {
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    fireEvent(view.children[0], "layout", {
      persist() {},
      nativeEvent: { layout: SCREEN },
    });
  }
  await setKeyboard(KEYBOARD);
}

async function openOnNotchedPhone(options) {
  await openApp(options);
  setSafeArea(INSETS);
  await settle();
}

describe("safe areas", () => {
  test("hold the header and the tabs", async () => {
    await openOnNotchedPhone({ as: world.ann });
    const tab = screen.getByRole("tab", { name: "Today" });
    expect(clearance(button("Notices"), "Top")).toBeGreaterThanOrEqual(
      INSETS.top,
    );
    expect(clearance(tab, "Bottom")).toBe(INSETS.bottom);
    expect(clearance(tab, "Left")).toBe(INSETS.left);
    expect(clearance(tab, "Right")).toBe(INSETS.right);
  });

  test("hold a sheet's actions and a form's", async () => {
    await openOnNotchedPhone({ as: world.ann });
    await openSwitcher();
    expect(clearance(button("Create group"), "Bottom")).toBe(
      INSETS.bottom + BAR,
    );
    await tap("Join group");
    expect(clearance(button("Join group"), "Bottom")).toBe(INSETS.bottom + BAR);
  });

  test("hold the sign-in page", async () => {
    await openOnNotchedPhone();
    expect(clearance(field("Email"), "Top")).toBe(INSETS.top);
    expect(clearance(field("Email"), "Bottom")).toBe(INSETS.bottom);
  });
});

describe("the keyboard", () => {
  test("has Save right above it, until it goes", async () => {
    await openOnNotchedPhone({ as: world.ann, url: "/tasks/new" });
    await showKeyboard();
    expect(clearance(button("Save"), "Bottom")).toBe(KEYBOARD + BAR);
    await setKeyboard(0);
    expect(clearance(button("Save"), "Bottom")).toBe(INSETS.bottom + BAR);
  });

  test("leaves a form scrolling, and doesn't swallow the first tap on it", async () => {
    await openApp({ as: world.ann, url: "/tasks/new" });
    const scroller = nativeViews("RCTScrollView").find((view) =>
      within(view).queryByLabelText("Notes"),
    );
    expect(scroller).toHaveProp("keyboardShouldPersistTaps", "handled");
  });

  test("doesn't cover a toast", async () => {
    await openApp();
    await requestCode("sam@example.com");
    await showKeyboard();
    await tap("Send a new code");
    expect(clearance(screen.getByTestId("toast"), "Bottom")).toBe(KEYBOARD);
  });
});

describe("going back", () => {
  onAndroid("closes a sheet, and only the sheet", async () => {
    await openApp({ as: world.ann });
    await openTab("Leaderboard");
    await openSwitcher();
    await pressAndroidBack();
    expect(heading("Your spaces")).toBeNull();
    expect(screen).toHavePathname("/leaderboard");
  });

  onAndroid("retraces the tabs, then leaves the app", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp").mockReturnValue();
    await openApp({ as: world.ann });
    await openTab("Progress");
    await pressAndroidBack();
    expect(screen).toHavePathname("/");
    expect(exitApp).not.toHaveBeenCalled();
    await pressAndroidBack();
    expect(exitApp).toHaveBeenCalled();
  });

  onAndroid(
    "asks about unsaved text, and then cancels that dialog",
    async () => {
      await openApp({ as: world.ann });
      await startTask("Water plants");
      await pressAndroidBack();
      expect(heading("Discard your changes?")).toBeVisible();
      await pressAndroidBack();
      expect(heading("Discard your changes?")).toBeNull();
      expect(field("Title")).toHaveDisplayValue("Water plants");
    },
  );

  onAndroid("leads from the sign-in code to the email", async () => {
    await openApp();
    await requestCode("sam@example.com");
    await pressAndroidBack();
    expect(field("Email")).toHaveDisplayValue("sam@example.com");
  });

  onIos("by a swipe asks about unsaved text", async () => {
    await openApp({ as: world.ann });
    await startTask("Water plants");
    const editor = nativeViews("RNSScreen").at(-1);
    expect(editor).toHaveProp("preventNativeDismiss", true);
    fireEvent(editor, "nativeDismissCancelled", {
      nativeEvent: { dismissCount: 1 },
    });
    await settle();
    await tap("Discard");
    expect(text("No tasks yet")).toBeVisible();
  });

  onIos(
    "starts at the edge only, as a row's swipe goes the same way",
    async () => {
      await openApp({ as: world.ann, url: "/my-day" });
      const { fullScreenSwipeEnabled } = nativeViews("RNSScreen").at(-1).props;
      expect(String(fullScreenSwipeEnabled)).toBe("false");
    },
  );

  test("from a direct link leads to Today", async () => {
    await openApp({ as: world.ann, url: "/no/such/page" });
    expect(heading("Page not found")).toBeVisible();
    await tap("Back");
    expect(text("No tasks yet")).toBeVisible();
  });
});
