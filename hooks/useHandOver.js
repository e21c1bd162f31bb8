import { useAccount } from "../context/account";

// Answers a function that sends a task to an assignee.
export function useHandOver(task) {
  const { api, storeTask, userId } = useAccount();
  return async (assigneeId) => {
    // A claim, unlike an edit, loses to whoever was quicker.
    const isClaim = task.assigneeId === null && assigneeId === userId;
    storeTask(
      await (isClaim
        ? api.claimTask(task.id)
        : api.updateTask(task.id, { assigneeId })),
    );
  };
}
