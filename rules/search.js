function folded(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[_/,]/g, " ")
    .toLowerCase();
}

// Keeps the items whose text holds every typed word, whatever the case or accents.
// Whole words come first, so that "india" finds India before the Indian Ocean.
export function search(items, typed, textOf) {
  const words = folded(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  const whole = [];
  const partial = [];
  for (const item of items) {
    const text = ` ${folded(textOf(item))} `;
    if (words.every((word) => text.includes(` ${word} `))) whole.push(item);
    else if (words.every((word) => text.includes(word))) partial.push(item);
  }
  return [...whole, ...partial];
}
