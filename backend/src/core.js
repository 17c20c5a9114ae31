// By path, because a packed install has no workspace links.
export * from "../../core/src/index.js";
