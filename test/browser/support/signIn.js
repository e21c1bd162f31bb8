export async function askForCode(app, email) {
  await app.field("Email").fill(email);
  await app.button("Send code").click();
}

export async function signInAs(app, server, email) {
  await askForCode(app, email);
  await app.field("Code").fill(await server.codeFor(email));
}

export async function enterName(app, name) {
  await app.field("Display name").fill(name);
  await app.button("Continue").click();
}

export async function signOut(app) {
  await app.tab("Profile").click();
  await app.button("Sign out").click();
  await app.overlay.button("Sign out").click();
}
