import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";
import { CODE_LENGTH, inviteCodeFromBytes } from "../rules/codes";

// Not `randomUUID`, which browsers withhold on plain HTTP.
export function newId() {
  return v4({ random: getRandomBytes(16) });
}

const MAX_DRAWS = 5;

// Draws again when the server already knows the code.
export async function withNewInviteCode(send, drawsLeft = MAX_DRAWS) {
  try {
    return await send(inviteCodeFromBytes(getRandomBytes(CODE_LENGTH)));
  } catch (error) {
    if (error.code !== "invite_code_taken" || drawsLeft === 1) throw error;
    return withNewInviteCode(send, drawsLeft - 1);
  }
}
