import { useRef } from "react";
import { useAccount } from "../context/account";
import { checkPrizeDraft, prizeDraft } from "../rules/prizeDraft";
import { monthName } from "../rules/wording/dates";
import { goBack } from "../services/navigation";
import { showToast } from "../services/toasts";
import { useSavingForm } from "./useSavingForm";

export function usePrizeForm({ groupId, prizes, months }) {
  const { api, refreshSpaces } = useAccount();
  const form = useSavingForm({
    initial: prizeDraft(prizes, months[0]),
    check: checkPrizeDraft,
    async save({ month, ...prize }) {
      await api.savePrize(groupId, month, prize);
      refreshSpaces(groupId);
      return month;
    },
    onSaved(month) {
      goBack();
      showToast(`Prize saved for ${monthName(month)}`);
    },
  });

  // Each month keeps its own text. New text follows the user only into a month that has no prize.
  const drafts = useRef({});
  const shown = useRef(months[0]);
  function showMonth(month) {
    if (month === shown.current) return;
    const typed = form.getValues();
    const isNewText = typed.prize !== prizeDraft(prizes, shown.current).prize;
    const saved = prizeDraft(prizes, month);
    const draft =
      drafts.current[month] ?? (isNewText && !saved.prize ? typed : saved);
    drafts.current[shown.current] = typed;
    shown.current = month;
    form.reset(saved);
    form.reset({ ...draft, month }, { keepDefaultValues: true });
  }

  return { form, showMonth };
}
