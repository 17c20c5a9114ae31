/** A closed page can't deliver a reminder. */
export const notifications = null;
