import { Op } from "sequelize";
import * as v from "valibot";
import * as field from "../../rules/fields.js";
import { PAGE_SIZE } from "../../rules/limits.js";

const BAD_CURSOR = "That cursor isn't one that this list gave out.";

// One row more than a page shows whether another page follows.
export const ROWS_TO_READ = PAGE_SIZE + 1;

// A query's schema. `read` answers what a cursor means, or nothing for a bad one.
export function cursorQuery(read) {
  const cursor = v.pipe(
    v.optional(v.string(BAD_CURSOR), ""),
    v.transform((text) => (text ? read(text) : null)),
    v.check((meaning) => meaning !== undefined, BAD_CURSOR),
  );
  return v.object({ cursor });
}

export function readSeq(text) {
  return /^\d{1,18}$/.test(text) ? text : undefined;
}

export function readDay(text) {
  const { success, output } = v.safeParse(field.day, text);
  return success ? output : undefined;
}

export function toPage(rows, cursorOf) {
  const page = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? cursorOf(page.at(-1)) : null;
  return { page, nextCursor };
}

// The rows that follow the cursor, by a falling `column`.
export async function findPage(model, { column, cursor, where, ...options }) {
  const rows = await model.findAll({
    ...options,
    where: cursor ? { ...where, [column]: { [Op.lt]: cursor } } : where,
    order: [[column, "DESC"]],
    limit: ROWS_TO_READ,
    raw: true,
  });
  return toPage(rows, (row) => row[column]);
}
