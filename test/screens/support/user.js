import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

const STEP_MS = 50;

// Moves the fake clock on in steps, so that what one render starts, the next can finish.
export async function settle(milliseconds = 400) {
  for (let passed = 0; passed < milliseconds; passed += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}

export const button = (name) => screen.getByRole("button", { name });
export const checkbox = (name) => screen.getByRole("checkbox", { name });
export const radio = (name) => screen.getByRole("radio", { name });
export const heading = (name) => screen.queryByRole("heading", { name });
export const field = (label) => screen.getByLabelText(label);
export const text = (words) => screen.queryByText(words);
export const starTotal = () => screen.getByTestId("star-total");

export function taskTitles() {
  return screen
    .queryAllByTestId("task-row")
    .map((row) => within(row).getByRole("checkbox").props.accessibilityLabel);
}

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export const tap = (name) => press(button(name));
export const tick = (name) => press(checkbox(name));
export const choose = (name) => press(radio(name));
export const openTab = (name) => press(screen.getByRole("tab", { name }));
export const openSwitcher = () => tap(/switch space/);

export function tapInOverlay(name) {
  return press(
    within(screen.UNSAFE_getByType(Modal)).getByRole("button", { name }),
  );
}

export async function startTask(title) {
  await tap("New task");
  await type("Title", title);
}

export async function switchTo(spaceName) {
  await openSwitcher();
  await choose(new RegExp(`^${spaceName},`));
}

export async function type(label, words) {
  fireEvent.changeText(field(label), words);
  await settle();
}
