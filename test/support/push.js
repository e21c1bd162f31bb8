// A PushService that keeps what it is given in `sent`, and rejects while `failing` is set.
export function createRecordingPush() {
  const push = {
    sent: [],
    failing: false,
    async send(userId, kind, payload) {
      if (push.failing) throw new Error("The push service is away.");
      push.sent.push({ userId, kind, payload });
    },
    sentTo: (person) => push.sent.filter(({ userId }) => userId === person.id),
  };
  return push;
}
