/** A covered list reads its position as 0, so one covered just after a scroll would come back blank. */
export function resyncScroll(list) {
  list.getScrollableNode()?.dispatchEvent(new Event("scroll"));
}
