import burgerKing from "../../data/restaurants/burger-king.json" with { type: "json" };
import cheesecakeFactory from "../../data/restaurants/cheesecake-factory.json" with { type: "json" };
import chickFilA from "../../data/restaurants/chick-fil-a.json" with { type: "json" };
import chilis from "../../data/restaurants/chilis.json" with { type: "json" };
import chipotle from "../../data/restaurants/chipotle.json" with { type: "json" };
import dominos from "../../data/restaurants/dominos.json" with { type: "json" };
import dunkin from "../../data/restaurants/dunkin.json" with { type: "json" };
import fiveGuys from "../../data/restaurants/five-guys.json" with { type: "json" };
import ihop from "../../data/restaurants/ihop.json" with { type: "json" };
import inNOut from "../../data/restaurants/in-n-out.json" with { type: "json" };
import kfc from "../../data/restaurants/kfc.json" with { type: "json" };
import mcdonalds from "../../data/restaurants/mcdonalds.json" with { type: "json" };
import modPizza from "../../data/restaurants/mod-pizza.json" with { type: "json" };
import nandos from "../../data/restaurants/nandos.json" with { type: "json" };
import oliveGarden from "../../data/restaurants/olive-garden.json" with { type: "json" };
import outbackSteakhouse from "../../data/restaurants/outback-steakhouse.json" with { type: "json" };
import pandaExpress from "../../data/restaurants/panda-express.json" with { type: "json" };
import panera from "../../data/restaurants/panera.json" with { type: "json" };
import pfChangs from "../../data/restaurants/pf-changs.json" with { type: "json" };
import pizzaHut from "../../data/restaurants/pizza-hut.json" with { type: "json" };
import pizzaexpress from "../../data/restaurants/pizzaexpress.json" with { type: "json" };
import redRobin from "../../data/restaurants/red-robin.json" with { type: "json" };
import shakeShack from "../../data/restaurants/shake-shack.json" with { type: "json" };
import starbucks from "../../data/restaurants/starbucks.json" with { type: "json" };
import subway from "../../data/restaurants/subway.json" with { type: "json" };
import tacoBell from "../../data/restaurants/taco-bell.json" with { type: "json" };
import texasRoadhouse from "../../data/restaurants/texas-roadhouse.json" with { type: "json" };
import wendys from "../../data/restaurants/wendys.json" with { type: "json" };

/** The bundled chains, in the order shown. */
export const CHAIN_FILES = [
  burgerKing,
  cheesecakeFactory,
  chickFilA,
  chilis,
  chipotle,
  dominos,
  dunkin,
  fiveGuys,
  ihop,
  inNOut,
  kfc,
  mcdonalds,
  modPizza,
  nandos,
  oliveGarden,
  outbackSteakhouse,
  pandaExpress,
  panera,
  pfChangs,
  pizzaHut,
  pizzaexpress,
  redRobin,
  shakeShack,
  starbucks,
  subway,
  tacoBell,
  texasRoadhouse,
  wendys,
];
