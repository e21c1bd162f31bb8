import { useState } from "react";
import { search } from "../../rules/search";
import { Input } from "./Input";

const FITS_AT_A_GLANCE = 8;

// Answers the items that match, and the box to type in. A short list gets no box.
export function useSearchBox(items, { label, textOf }) {
  const [typed, setTyped] = useState("");
  if (items.length <= FITS_AT_A_GLANCE) return { found: items, box: null };
  return {
    found: search(items, typed, textOf),
    box: (
      <Input
        label={label}
        placeholder={label}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    ),
  };
}
