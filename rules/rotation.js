// The list as it runs on from `userId`, who comes last.
function listedAfter(memberIds, userId) {
  const next = memberIds.indexOf(userId) + 1;
  return [...memberIds.slice(next), ...memberIds.slice(0, next)];
}

export function takesTurns(task, userId) {
  return task.rotation?.memberIds.includes(userId) ?? false;
}

// Who gets the turn when `doerId` completes the task. `lastDoneOn` maps each doer to their latest day.
export function nextHolder({ rotation, assigneeId, lastDoneOn }, doerId) {
  const isWaiting = (userId) => userId !== doerId;
  if (rotation.mode === "order") {
    return listedAfter(rotation.memberIds, assigneeId).find(isWaiting);
  }
  const lastDay = (userId) => lastDoneOn[userId] ?? "";
  return rotation.memberIds
    .filter(isWaiting)
    .reduce((best, userId) =>
      lastDay(userId) < lastDay(best) ? userId : best,
    );
}

export function dropFromRotation({ rotation, assigneeId }, leaverId) {
  const memberIds = rotation.memberIds.filter((id) => id !== leaverId);
  return {
    rotation: memberIds.length > 1 ? { ...rotation, memberIds } : null,
    assigneeId:
      assigneeId === leaverId
        ? listedAfter(rotation.memberIds, leaverId)[0]
        : assigneeId,
  };
}

export function sameRotation(a, b) {
  return a?.mode === b?.mode && a?.memberIds.join() === b?.memberIds.join();
}
