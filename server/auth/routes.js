import { codeRequestInput, signInInput } from "../../rules/inputs.js";
import { networkOf } from "./rateLimits.js";
import { signOut } from "./sessions.js";
import { sendCode, signIn } from "./signIn.js";

export const authRoutes = {
  "POST /auth/code": {
    anonymous: true,
    body: codeRequestInput,
    handle: (context, { body, request }) =>
      sendCode(context, body.email, networkOf(request)),
  },
  "POST /auth/session": {
    anonymous: true,
    body: signInInput,
    handle: (context, { body }) => signIn(context, body),
  },
  "DELETE /auth/session": {
    handle: (context, { request }) => signOut(context, request),
  },
};
