import { z } from "zod/v3";
import { callApi } from "./client.js";

const tags = z.array(z.string());
const product = z.object({
  barcode: z.string().nullish(),
  name: z.string(),
  brand: z.string().nullish(),
  ingredientsText: z.string(),
  allergenTags: tags,
  tracesTags: tags,
  labelTags: tags.default([]),
});
const bestFirst = product
  .extend({ otherMatches: z.array(product).default([]) })
  .transform(({ otherMatches, ...best }) => [best, ...otherMatches]);

/** The records for `{ barcode }` or `{ q }`, best first. */
export const findProducts = (params, signal) =>
  callApi({ url: "/products", params, signal, reply: bestFirst });
