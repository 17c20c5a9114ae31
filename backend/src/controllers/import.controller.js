import { ApiError } from "../ApiError.js";

export function importController({ importer }) {
  return {
    async startJob(req, res) {
      const { url, strictness = "strict", dairyFree = false } = req.input;
      const job = await importer.start(url, { strictness, dairyFree });
      res.status(202).location(`/import/${job.id}`).json(job);
    },

    async showJob(req, res) {
      const job = await importer.find(req.input.id);
      if (!job) throw new ApiError(404, "not_found", "There is no such import, or it has expired.");
      res.set("Cache-Control", "no-store").json(job);
    },
  };
}
