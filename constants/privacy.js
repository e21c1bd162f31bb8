export const PRIVACY_SECTIONS = [
  {
    title: "What the server keeps",
    text: "Your email address, name, timezone and notification settings, and your groups, tasks, completions and notices. Whoever runs the server can read its database. Your email address is used only to send you sign-in codes, and your network address to limit wrong guesses.",
  },
  {
    title: "What others see",
    text: "Members of a group see your name, and your tasks and stars in that group. They never see your email address, your Personal space or your other groups.",
  },
  {
    title: "What this device keeps",
    text: "Your session and a copy of your lists, so that you can read them offline. Signing out removes both.",
  },
  {
    title: "Crash reports",
    text: "The phone app can send crash reports to Firebase Crashlytics, with details of the device, where the code failed and which kinds of request failed. They hold no task text, name, email address or code. There are no adverts and no analytics.",
  },
  {
    title: "Deleting your account",
    text: "This erases your email address, name, sessions and Personal space. Tasks you made in a group stay with the group, and your stars stay on its boards under “Former member”.",
  },
];
