export { plannedReminders } from "./plannedReminders.js";
