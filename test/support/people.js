// Here and in groups.js and tasks.js, `backend` is the test server or the in-memory one.

let addresses = 0;

export function newEmail() {
  addresses += 1;
  return `person${addresses}.${process.pid}@example.com`;
}

// A person is their API client, along with their id, email and token.
export async function signIn(backend, email, timezone = "Europe/London") {
  const visitor = backend.clientFor(null);
  await visitor.requestCode({ email });
  const code = await backend.codeFor(email);
  const { token, user } = await visitor.signIn({ email, code, timezone });
  return { ...backend.clientFor(token), id: user.id, email, token, user };
}

export async function signUp(backend, displayName, options = {}) {
  const { email = newEmail(), timezone } = options;
  const person = await signIn(backend, email, timezone);
  return { ...person, user: await person.updateProfile({ displayName }) };
}

export function signUpAll(backend, ...displayNames) {
  return Promise.all(displayNames.map((name) => signUp(backend, name)));
}
