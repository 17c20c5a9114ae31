import multer from "multer";
import { ApiError } from "../ApiError.js";

const MAX_MEGABYTES = 8;

const readForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 },
}).single("photo");

function refusalFor(error) {
  return error?.code === "LIMIT_FILE_SIZE"
    ? new ApiError(413, "photo_too_large", `The photo is over ${MAX_MEGABYTES} MB.`)
    : new ApiError(400, "photo_required", 'Send one file in the multipart field "photo".');
}

/** Puts the upload in `req.file.buffer`. It is never written to disk. */
export function receivePhoto(req, res, next) {
  readForm(req, res, (error) => next(error || !req.file ? refusalFor(error) : undefined));
}
