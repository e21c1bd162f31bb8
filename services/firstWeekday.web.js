// expo-localization has no answer in current browsers, which count Sunday as 7.
export function firstWeekday() {
  return (
    (new Intl.Locale(
      Intl.DateTimeFormat().resolvedOptions().locale,
    ).getWeekInfo?.().firstDay ?? 7) % 7
  );
}
