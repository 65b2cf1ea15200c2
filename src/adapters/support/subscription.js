/** Converts a native event subscription to the function that ends it. */
export function toUnsubscribe(subscription) {
  return () => subscription.remove();
}
