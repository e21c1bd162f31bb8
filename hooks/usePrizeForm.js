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

  // Shows what is saved for the chosen month, in each field that the user has not typed in.
  function showMonth(month) {
    const left = prizeDraft(
      prizes,
      months.find((other) => other !== month),
    );
    const chosen = prizeDraft(prizes, month);
    for (const name of ["prize", "goalStars"]) {
      if (form.getValues(name) === left[name])
        form.resetField(name, { defaultValue: chosen[name] });
    }
    form.resetField("month", { defaultValue: month });
  }

  return { form, showMonth };
}
