import { once } from "../memo.js";
import { CHAIN_FILES } from "./files.js";
import { readMenuGroup } from "./menuItems.js";

function readChain({ tips, menu, otherNames = [], ...facts }) {
  return {
    ...facts,
    otherNames,
    tips: Object.values(tips).flat(),
    tipsByAudience: tips,
    menuItems: menu.flatMap(readMenuGroup),
  };
}

/** The bundled chains, with every rating computed from the evidence on file. */
export const catalogRestaurants = once(() => CHAIN_FILES.map(readChain));

/** The chain with this id, or undefined. */
export const restaurantById = (id) => catalogRestaurants().find((chain) => chain.id === id);
