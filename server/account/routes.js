import { profileInput } from "../../rules/inputs.js";
import { deleteAccount } from "./accounts.js";
import { readProfile, updateProfile } from "./profile.js";

export const accountRoutes = {
  "GET /me": { handle: readProfile },
  "PATCH /me": {
    body: profileInput,
    handle: (context, { body }) => updateProfile(context, body),
  },
  "DELETE /me": { handle: deleteAccount },
};
