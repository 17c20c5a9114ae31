import { z } from "zod/v3";
import { uploadPart } from "../services/uploadPart";
import { callApi } from "./client.js";

// The server's first photo also waits for its models to load.
const PATIENCE_MS = 30_000;

const detected = z.object({ items: z.array(z.object({ name: z.string().min(1) })) });

export async function detectFoods(photoUri) {
  const data = new FormData();
  data.append("photo", await uploadPart(photoUri, "pantry.jpg", "image/jpeg"));
  const { items } = await callApi({
    method: "post",
    url: "/media",
    headers: { "Content-Type": "multipart/form-data" },
    data,
    timeout: PATIENCE_MS,
    reply: detected,
  });
  return items;
}
