import { ApiError } from "../ApiError.js";

function asRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.type === "entity.parse.failed") {
    return new ApiError(400, "invalid_json", "The request body is not a valid JSON object.");
  }
  if (error.type === "entity.too.large") {
    return new ApiError(413, "body_too_large", `The body is over ${error.limit / 1024} kB.`);
  }
  if (error.status >= 400 && error.status < 500) {
    const message = "The request's address, headers or encoding could not be read.";
    return new ApiError(error.status, "bad_request", message);
  }
  return null;
}

export function refuseUnknownPath() {
  throw new ApiError(404, "not_found", "There is nothing at this address.");
}

export function answerErrors(logger) {
  return (error, _req, res, _next) => {
    const refusal = asRefusal(error);
    if (!refusal) logger.error({ err: error }, "Request failed");
    if (res.headersSent) return res.destroy();
    const { status, code, message } =
      refusal ?? new ApiError(500, "server_error", "Something went wrong on the server.");
    res.status(status).json({ code, message });
  };
}
