import { Router } from "express";
import { body, param } from "express-validator";
import { importController } from "../controllers/import.controller.js";
import { findLink, STRICTNESS_LEVELS } from "../core.js";
import { checkInput } from "../middleware/checkInput.js";
import { limitRequests } from "../middleware/limitRequests.js";

const importRequest = checkInput(
  body("url", {
    code: "url_invalid",
    message: "Give an address that starts with http:// or https://.",
  })
    .customSanitizer((text) => URL.parse(findLink(text))?.href)
    .exists(),
  body("strictness", {
    code: "strictness_invalid",
    message: "strictness must be strict, moderate or relaxed.",
  })
    .optional()
    .custom((level) => STRICTNESS_LEVELS.includes(level)),
  body("dairyFree", { code: "dairy_free_invalid", message: "dairyFree must be true or false." })
    .optional()
    .custom((value) => typeof value === "boolean"),
);

const jobId = checkInput(
  param("id", { code: "id_invalid", message: "That is not an import's id." }).isUUID(),
);

export function importRoutes(context) {
  const { startJob, showJob } = importController(context);
  const limitStarts = limitRequests(context, { name: "imports", limit: 20, minutes: 1 });
  const limitPolls = limitRequests(context, { name: "import polls", limit: 1200, minutes: 1 });
  return Router()
    .post("/import", limitStarts, importRequest, startJob)
    .get("/import/:id", limitPolls, jobId, showJob);
}
