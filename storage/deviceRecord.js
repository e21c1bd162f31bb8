import CRC32 from "crc-32";

// Android cannot read back a value over about 2 MB, and a UTF-16 unit takes up to three bytes.
const PART_LENGTH = 500_000;
const HEADER = /^(-?\d+):(\d{1,3}):/;
const LOW_SURROGATE = /[\udc00-\udfff]/;

function partKey(key, index) {
  return index === 0 ? key : `${key}#${index}`;
}

// A record is "checksum:partCount:text". Long text goes on under "key#1", "key#2" and so on.
export function packRecord(key, text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    if (LOW_SURROGATE.test(text.charAt(end))) end += 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  parts[0] = `${CRC32.str(text)}:${parts.length}:${parts[0]}`;
  return parts.map((part, index) => [partKey(key, index), part]);
}

// Answers null for a record that is missing or damaged.
export async function unpackRecord(key, readItem) {
  const first = await readItem(key);
  const header = first?.match(HEADER);
  if (!header) return null;
  let text = first.slice(header[0].length);
  for (let index = 1; index < Number(header[2]); index += 1) {
    text += await readItem(partKey(key, index));
  }
  return CRC32.str(text) === Number(header[1]) ? text : null;
}
