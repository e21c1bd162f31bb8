import { useState } from "react";
import { changedFields } from "../rules/taskDraft";
import { newId } from "../services/random";

// A try whose reply was lost may have been saved, and the form may have changed since.

// Answers a function from a form's values to the fields that the server may hold differently.
export function useChangesSince(...opened) {
  const [versions] = useState(opened);
  return (values) => {
    const changes = versions
      .map((version) => changedFields(version, values))
      .filter(Boolean);
    versions.push(values);
    return changes.length > 0 ? Object.assign({}, ...changes) : null;
  };
}

// Every try sends the same id, so that nothing is made twice. What was retyped follows as an edit.
export function useCreateOnce({ create, update }) {
  const [id] = useState(newId);
  const changesIn = useChangesSince();
  return async (values) => {
    const retyped = changesIn(values);
    const saved = await create(
      { id, ...values },
      { isRetyped: retyped !== null },
    );
    const missing = retyped && changedFields(saved, retyped);
    return missing ? update(id, missing) : saved;
  };
}
