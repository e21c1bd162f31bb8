export const MAX_TEXT_SCALE = 2;

export const textKinds = {
  figure: {
    fontSize: 44,
    fontWeight: "700",
    letterSpacing: -1,
    lineHeight: 52,
  },
  title: {
    fontSize: 28,
    fontWeight: "700",
    letterSpacing: -0.4,
    lineHeight: 34,
  },
  lead: { fontSize: 20, fontWeight: "700", lineHeight: 26 },
  section: { fontSize: 17, fontWeight: "600", lineHeight: 22 },
  row: { fontSize: 16, fontWeight: "500", lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, fontWeight: "600", lineHeight: 21 },
  option: { fontSize: 14, fontWeight: "500", lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  caps: {
    fontSize: 12,
    fontWeight: "600",
    letterSpacing: 0.6,
    lineHeight: 16,
    textTransform: "uppercase",
  },
};
