// Stands in for the backend underneath axios, so that tests run the app's own client.
import axios, { AxiosError, CanceledError } from "axios";

const handlers = new Map();

/** The reply of a server that never answers. */
export const SILENCE = new Promise(() => {});

export const api = {
  /** Every request made, as `{ route, params, body, headers }`. */
  requests: [],
  /**
   * Answers a route such as "GET /products" with `{ status = 200, body }`, or with what a function
   * of the request gives. Any other route fails as it would offline.
   */
  on: (route, reply) => handlers.set(route, typeof reply === "function" ? reply : () => reply),
  reset() {
    handlers.clear();
    api.requests = [];
  },
};

axios.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const { method, url, params, data, headers, timeout, signal } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === "string" ? JSON.parse(data) : data;
    const request = { route, params, body, headers };
    api.requests.push(request);
    if (!handlers.has(route)) return reject(new AxiosError("Network Error", "ERR_NETWORK"));

    const timer = setTimeout(() => reject(new AxiosError("Timeout", "ECONNABORTED")), timeout);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
    Promise.resolve(handlers.get(route)(request)).then(({ status = 200, body }) => {
      clearTimeout(timer);
      const response = { status, data: body, headers: {}, config };
      if (status < 300) resolve(response);
      else reject(new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response));
    });
  });
