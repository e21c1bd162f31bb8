import { times } from "./repeat.js";

// Fills a table without the API: stores `count` copies of one row, each with its own `changes(index)`.
export async function copyRow(model, where, count, changes) {
  const counters = Object.entries(model.getAttributes())
    .filter(([, attribute]) => attribute.autoIncrement)
    .map(([name]) => name);
  const row = await model.findOne({
    where,
    attributes: { exclude: counters },
    raw: true,
  });
  const copies = times(count, (index) => ({ ...row, ...changes(index) }));
  await model.bulkCreate(copies, { returning: false });
  return copies;
}
