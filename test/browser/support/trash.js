// The task of acceptance checks 5 to 7.
export const TRASH = { title: "Take out trash", stars: 3 };

export async function assignTrashToBen(app) {
  await app.startTask(TRASH.title);
  await app.radio(`${TRASH.stars} stars`).click();
  await app.pickAssignee("Ben");
  await app.save();
}
