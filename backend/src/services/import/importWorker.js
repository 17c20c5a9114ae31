import { draftRecipe } from "../../core.js";

export { readPage } from "./readPage.js";

export const convert = ({ extracted, profile }) => draftRecipe(extracted, profile);
