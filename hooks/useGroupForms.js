import { router } from "expo-router";
import { useState } from "react";
import { pick } from "valibot";
import { GROUP_EMOJI } from "../constants/groupEmoji";
import { useAccount } from "../context/account";
import { checkInput, joinInput, newGroupInput } from "../rules/inputs";
import { deviceZone } from "../services/deviceZone";
import { goBack, goToToday } from "../services/navigation";
import { withNewInviteCode } from "../services/random";
import { isPassing } from "../services/writes";
import { setActiveSpace } from "../storage/preferences";
import { useChangesSince, useCreateOnce } from "./useRetriedSave";
import { useSavingForm } from "./useSavingForm";

const checkNameAndEmoji = (typed) =>
  checkInput(pick(newGroupInput, ["name", "emoji"]), typed);

export function openGroup({ id }) {
  setActiveSpace(id);
  goToToday();
}

export function useGroupUpdate(groupId) {
  const { api, storeGroup } = useAccount();
  return async (changes) => storeGroup(await api.updateGroup(groupId, changes));
}

export function useNewGroupForm() {
  const { api, storeGroup } = useAccount();
  const create = useCreateOnce({
    create: (group) =>
      withNewInviteCode((inviteCode) =>
        api.createGroup({ ...group, inviteCode, timezone: deviceZone() }),
      ),
    update: api.updateGroup,
  });
  return useSavingForm({
    initial: { name: "", emoji: GROUP_EMOJI[0] },
    check: checkNameAndEmoji,
    save: async (values) => storeGroup(await create(values)),
    onSaved: ({ id }) => router.replace(`/groups/${id}/welcome`),
  });
}

export function useEditGroupForm({ id, name, emoji }) {
  const update = useGroupUpdate(id);
  const [initial] = useState({ name, emoji });
  const changesIn = useChangesSince(initial);
  return useSavingForm({
    initial,
    check: checkNameAndEmoji,
    save: (values) => update({ ...changesIn(values) }),
    onSaved: goBack,
  });
}

export function useJoin() {
  const { api, storeGroup } = useAccount();
  const [unanswered] = useState(() => new Set());
  return async ({ code }) => {
    try {
      return storeGroup(await api.joinGroup({ code }));
    } catch (error) {
      if (isPassing(error)) unanswered.add(code);
      if (error.code !== "already_member" || !unanswered.has(code)) throw error;
      // The try whose reply was lost is the one that joined.
      const { groupId } = await api.previewInvite(code);
      return storeGroup(await api.getGroup(groupId));
    }
  };
}

export function useJoinForm() {
  return useSavingForm({
    initial: { code: "" },
    check: (typed) => checkInput(joinInput, typed),
    refusedField: "code",
    save: useJoin(),
    onSaved: openGroup,
  });
}
