import { checkInput, prizeInput } from "./inputs.js";

// A goal is a whole number, so a mark before three digits can only group thousands.
const TYPED_GOAL = /^(\d+|\d{1,3}([\s,.'’]\d{3})+)(\s*stars?)?$/i;

function readGoal(typed) {
  const text = typed.normalize("NFKC").trim();
  if (text === "") return null;
  return TYPED_GOAL.test(text) ? Number(text.replace(/\D/g, "")) : text;
}

export function prizeDraft(prizes, month) {
  const saved = prizes.find((prize) => prize.month === month);
  return {
    month,
    prize: saved?.prize ?? "",
    goalStars: String(saved?.goalStars ?? ""),
  };
}

export function checkPrizeDraft({ month, prize, goalStars }) {
  const { values, fields } = checkInput(prizeInput, {
    prize,
    goalStars: readGoal(goalStars),
  });
  return fields ? { fields } : { values: { month, ...values } };
}
