import { Router } from "express";
import { reportHealth } from "../controllers/health.controller.js";

export function healthRoutes(context) {
  return Router().get("/health", reportHealth(context));
}
