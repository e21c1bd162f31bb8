import { useMemo, useState } from "react";
import { createSectionKeeper, groupBy } from "../rules/taskList";
import { sum } from "../rules/sum";
import { useTasksQuery, useWeekLoads } from "./useTasks";

// Rows of { id, assigneeId, load, open, overdue } for each member, and { id, task } under them.
export function useWorkload({ id, members }) {
  const query = useTasksQuery(id);
  const loadOf = useWeekLoads(id);
  const tasks = query.data?.tasks;

  const [sortIntoSections] = useState(createSectionKeeper);

  const rows = useMemo(() => {
    // What was done today stays, ticked, so that rows hold still and a slip can be undone.
    const byAssignee = groupBy(
      Object.values(sortIntoSections(tasks ?? [])).flat(),
      (task) => task.assigneeId,
    );
    const assigneeIds = members.map(({ userId }) => userId);
    if (byAssignee.has(null)) assigneeIds.push(null);

    return assigneeIds.flatMap((assigneeId) => {
      const held = byAssignee.get(assigneeId) ?? [];
      const open = held.filter(({ status }) => status === "open").length;
      const overdue = held.filter(
        ({ section }) => section === "overdue",
      ).length;
      return [
        {
          id: String(assigneeId),
          assigneeId,
          load: loadOf(assigneeId),
          open,
          overdue,
        },
        ...held.map((task) => ({ id: task.id, task })),
      ];
    });
  }, [loadOf, members, sortIntoSections, tasks]);

  const weekStars = sum(rows.map(({ load }) => load?.stars ?? 0));
  return { query, rows, weekStars };
}
