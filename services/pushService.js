/**
 * The push interface. Hearthstar ships no vendor: an entry point hands one in, or none.
 *
 * @typedef {"assignment" | "monthEnd"} NoticeKind
 * @typedef {{ id: string, message: string, groupId: string, taskId: ?string, month: ?string }} NoticePayload
 *
 * @typedef {object} PushService
 * @property {() => Promise<?string>} register
 *   Called by the app. Answers this device's token, or null when permission is denied.
 * @property {(handler: (kind: NoticeKind, payload: NoticePayload) => void) => () => void} onReceive
 *   Called by the app. Answers a function that stops listening.
 * @property {(userId: string, kind: NoticeKind, payload: NoticePayload) => Promise<void>} send
 *   Called by the server, once for each stored notice, after the commit.
 */
export {};
