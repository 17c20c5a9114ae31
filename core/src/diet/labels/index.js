export { MAX_LABEL_LENGTH, checkProduct } from "./checkProduct.js";
