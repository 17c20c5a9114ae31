import axios from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { ImportFailure } from "./ImportFailure.js";

const MAX_REDIRECTS = 5;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

/** Gives `fetchPage(url, signal)`, which connects only to public or explicitly allowed addresses. */
export function createPageFetcher(allowedAddresses) {
  const guard = { allowIPAddressList: allowedAddresses };
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent(guard),
    httpsAgent: new RequestFilteringHttpsAgent(guard),
    // A proxy from the environment would connect for us, past the guard.
    proxy: false,
    maxRedirects: MAX_REDIRECTS,
    maxContentLength: MAX_PAGE_BYTES,
    responseType: "arraybuffer",
    headers: {
      Accept: "text/html,application/xhtml+xml,*/*;q=0.5",
      "Accept-Language": "en",
      "User-Agent": "Mozilla/5.0 (compatible; GlutenFreeCompanion/1.0)",
    },
  });

  return async function fetchPage(url, signal) {
    let finalUrl = url;
    const beforeRedirect = ({ href }) => (finalUrl = href);
    try {
      const { data, headers } = await client.get(url, { signal, beforeRedirect });
      const charset = /charset="?([\w-]+)/i.exec(headers["content-type"])?.[1];
      return { url: finalUrl, bytes: data, charset };
    } catch (cause) {
      throw new ImportFailure("unreadable", { cause });
    }
  };
}
