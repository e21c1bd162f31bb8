import { useState } from "react";
import { changedFields } from "../rules/taskDraft";
import { newId } from "../services/random";

// Every try sends the same id, so a lost reply never makes two. An earlier try may be the one
// that was saved, so whatever was changed since then follows as an edit.
export function useCreateOnce({ create, update }) {
  const [{ id, tries }] = useState(() => ({ id: newId(), tries: [] }));
  return async (values) => {
    const retyped = tries
      .map((tried) => changedFields(tried, values))
      .filter(Boolean);
    tries.push(values);
    const saved = await create({ id, ...values });
    const missing = changedFields(saved, Object.assign({}, ...retyped));
    return missing ? update(id, missing) : saved;
  };
}
