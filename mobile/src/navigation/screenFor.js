/** The component of a route. Its code is first run when the route is opened. */
export function screenFor(route) {
  return require("./laterScreens.js")[`${route}Screen`];
}
