import { loadProductsCommand } from "../src/commands/loadProducts.js";

await loadProductsCommand(process.argv.slice(2));
