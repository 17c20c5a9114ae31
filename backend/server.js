#!/usr/bin/env node
import { USAGE } from "./src/commands/usage.js";

const [command, ...args] = process.argv.slice(2);

if (command === undefined) {
  const { serve } = await import("./src/commands/serve.js");
  await serve().catch((error) => {
    console.error(`The server can't run: ${error.message || error.code}`);
    process.exit(1);
  });
} else if (command === "products:load") {
  const { loadProductsCommand } = await import("./src/commands/loadProducts.js");
  await loadProductsCommand(args);
} else if (command === "--help" || command === "-h") {
  console.log(USAGE);
} else {
  console.error(`There is no command "${command}".\n\n${USAGE}`);
  process.exitCode = 2;
}
