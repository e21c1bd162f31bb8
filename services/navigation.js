import { router } from "expo-router";

export function goToToday() {
  if (router.canDismiss()) router.dismissTo("/");
  else router.navigate("/");
}

export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

// Past the task's detail, to the list that it was opened from.
export function leaveTaskEditor() {
  router.dismiss(2);
}

// `params` holds the `space`, and optionally a `habit` or a task to `copy`.
export function openNewTask(params) {
  router.navigate({ pathname: "/tasks/new", params });
}
