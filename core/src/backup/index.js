export { MAX_EXPORT_MEGABYTES, readExport, writeExport } from "./exportFile.js";
