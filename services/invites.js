import { setStringAsync } from "expo-clipboard";
import { createURL } from "expo-linking";
import { Share } from "react-native";
import { invitePath } from "../rules/codes";
import { showToast } from "./toasts";

function linkTo(group) {
  return group.inviteUrl ?? createURL(invitePath(group.inviteCode));
}

async function copy(text, confirmation) {
  showToast(
    (await setStringAsync(text))
      ? confirmation
      : "Couldn't copy. Select the code instead.",
  );
}

export function copyInviteCode(group) {
  return copy(group.inviteCode, "Invite code copied");
}

export function copyInviteLink(group) {
  return copy(linkTo(group), "Invite link copied");
}

export async function shareInvite(group) {
  try {
    await Share.share({
      message: `Join ${group.name} on Hearthstar with the code ${group.inviteCode}, or open ${linkTo(group)}`,
    });
  } catch (error) {
    // Most desktop browsers have no share sheet. Closing one is not a failure.
    if (error.name !== "AbortError") await copyInviteLink(group);
  }
}
