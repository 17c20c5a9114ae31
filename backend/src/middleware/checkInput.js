import { matchedData } from "express-validator";
import { ApiError } from "../ApiError.js";

/**
 * Runs express-validator chains whose messages are `{ code, message }`.
 * The first failure is a 400; otherwise the checked fields, and no others, are in `req.input`.
 */
export function checkInput(...chains) {
  return async (req, _res, next) => {
    for (const chain of chains) {
      const [failure] = (await chain.run(req)).array();
      if (failure) throw new ApiError(400, failure.msg.code, failure.msg.message);
    }
    req.input = matchedData(req);
    next();
  };
}

/** Holds a chain's field to one of core's zod schemas; `messages` words the schema's codes. */
export function bySchema(chain, schema, messages) {
  return chain
    .custom((value) => schema.safeParse(value).success)
    .withMessage((value) => {
      const code = schema.safeParse(value).error.issues[0].message;
      return { code, message: messages[code] };
    })
    .bail()
    .customSanitizer((value) => schema.parse(value));
}
