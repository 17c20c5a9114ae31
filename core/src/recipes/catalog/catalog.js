import { once } from "../../memo.js";
import { CATALOG_FILES } from "./files.js";
import { readEntry } from "./readEntry.js";

/** The bundled recipes with computed flags. A dairy-free version names its original in `variantOf`. */
export const catalogRecipes = once(() => Object.values(CATALOG_FILES).flat().flatMap(readEntry));
