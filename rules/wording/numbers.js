export function grouped(count) {
  return count < 1000 ? String(count) : count.toLocaleString("en-US");
}

export function counted(count, noun) {
  return `${grouped(count)} ${noun}${count === 1 ? "" : "s"}`;
}

// Hermes has no Intl.PluralRules.
export function ordinal(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && [null, "st", "nd", "rd"][rank % 10]) || "th"}`;
}

export function dotted(...parts) {
  return parts.filter(Boolean).join(" · ");
}

export function streakLabel(days) {
  return days > 0 ? `${grouped(days)}-day streak` : "No streak yet";
}
