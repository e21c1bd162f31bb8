// Written out, not imported from the app, because the specification fixes these words.
export const OFFLINE = "You're offline — changes can't be saved right now";
export const SAVE_FAILED = "Couldn't save, try again";
export const CODE_NOT_FOUND = "Code not found.";
export const ALREADY_MEMBER = "You're already in this group.";
