/** Logs the route's pattern, never the address as called: that can hold a search or an id. */
export function logRequests(logger) {
  return (req, res, next) => {
    const start = performance.now();
    res.on("finish", () => {
      const ms = Math.round(performance.now() - start);
      logger.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
    });
    next();
  };
}
