import { Router } from "express";
import { suggestPantryItems } from "../controllers/media.controller.js";
import { limitRequests } from "../middleware/limitRequests.js";
import { receivePhoto } from "../middleware/receivePhoto.js";

export function mediaRoutes(context) {
  const limit = limitRequests(context, { name: "photos", limit: 20, minutes: 1 });
  return Router().post("/media", limit, receivePhoto, suggestPantryItems(context));
}
