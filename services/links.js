export function noticePath({ taskId, groupId, month }) {
  if (taskId) return `/tasks/${taskId}`;
  return month
    ? `/groups/${groupId}/months/${month}`
    : `/groups/${groupId}/workload`;
}
