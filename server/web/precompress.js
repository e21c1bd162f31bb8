// The build's last step: writes a Brotli and a gzip copy beside each text file, so no request compresses one.
import { readFile, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { WEB_ROOT } from "./serveWebApp.js";

const TEXT_FILE = /\.(css|html|ico|js|json|svg|txt|webmanifest)$/;

async function compress(name) {
  const file = join(WEB_ROOT, name);
  const content = await readFile(file);
  const level = constants.Z_BEST_COMPRESSION;
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

const names = await readdir(WEB_ROOT, { recursive: true });
await Promise.all(names.filter((name) => TEXT_FILE.test(name)).map(compress));
