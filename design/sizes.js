export function step(count) {
  return count * 4;
}

export const GUTTER = 20;
export const TOUCH_SIZE = 44;
export const ROW_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 60;

export const corners = { control: 12, card: 16, sheet: 24, round: 999 };

export const column = {
  alignSelf: "center",
  maxWidth: 720 + 2 * GUTTER,
  paddingHorizontal: GUTTER,
  width: "100%",
};
