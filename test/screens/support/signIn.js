import { world } from "./app";
import { tap, type } from "./user";

export async function requestCode(email) {
  await type("Email", email);
  await tap("Send code");
}

export const enterCode = (email) => type("Code", world.backend.codeFor(email));

export async function signInAs(email) {
  await requestCode(email);
  await enterCode(email);
}
