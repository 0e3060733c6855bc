/** Mounted once inside the NavigationContainer, after it is ready. */
export function AlertEffects() {
  return null;
}
