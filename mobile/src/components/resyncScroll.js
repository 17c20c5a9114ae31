/** A phone keeps a covered list's position by itself. */
export function resyncScroll() {}
