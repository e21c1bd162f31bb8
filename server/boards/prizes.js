import { prizeMonths } from "../../rules/months.js";
import { refusal } from "../../rules/refusals.js";
import { runCommand } from "../database/command.js";
import { readGroup, writeGroupAsAdmin } from "../spaces/access.js";
import { closePastMonths } from "./monthClose.js";

function presentPrize(record) {
  const { id, groupId, month, prize, goalStars, winnerIds, closedAt } = record;
  return { id, groupId, month, prize, goalStars, winnerIds, closedAt };
}

export async function listPrizes(context, groupId) {
  await closePastMonths(context, [await readGroup(context, groupId)]);
  const prizes = await context.models.MonthlyPrize.findAll({
    where: { groupId },
    order: [["month", "DESC"]],
    raw: true,
  });
  return { prizes: prizes.map(presentPrize) };
}

export function savePrize(context, groupId, month, input) {
  return runCommand(context, async (command) => {
    const { models, transaction } = command;
    const { today } = await writeGroupAsAdmin(command, groupId);
    if (!prizeMonths(today).includes(month))
      throw refusal("month_not_editable");
    const [record] = await models.MonthlyPrize.findOrBuild({
      where: { groupId, month },
      transaction,
    });
    return presentPrize(await record.set(input).save({ transaction }));
  });
}
