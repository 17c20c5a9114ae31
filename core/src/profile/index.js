/** Why the user avoids gluten. It changes wording and tips, never a verdict. */
export const REASONS = ["self", "caregiver", "preference"];
