import { readFileSync } from "node:fs";
import appConfig from "../app.config.js";

const config = JSON.parse(readFileSync("package.json", "utf8"));

// Expo serves files only from inside its project, so assets/ and public/ are linked here.
export default appConfig({ config });
