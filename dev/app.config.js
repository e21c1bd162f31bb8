import { readFileSync } from "node:fs";
import appConfig from "../app.config.js";

const config = JSON.parse(readFileSync("package.json", "utf8"));

export default appConfig({ config, assets: "../assets" });
