import { registerRootComponent } from "expo";
import initSqlJs from "sql.js";
import sqlWasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import { AppRoot } from "@/src/AppRoot";

import { createDevServices } from "./createDevServices";
import { parseDevOptions } from "./devOptions";
import { emulatePhone } from "./emulatePhone";
import { loadFonts } from "./loadFonts";

const options = parseDevOptions(window.location.search);
const services = createDevServices(options, initSqlJs({ locateFile: () => sqlWasmUrl }));

emulatePhone(options);
void loadFonts().then(() =>
  registerRootComponent(() => <AppRoot createServices={() => services} />),
);
