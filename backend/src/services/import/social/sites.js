const SITES = [
  ["youtube", /(^|\.)(youtube\.com|youtube-nocookie\.com|youtu\.be)$/],
  ["tiktok", /(^|\.)tiktok\.com$/],
  ["instagram", /(^|\.)instagram\.com$/],
  ["facebook", /(^|\.)(facebook\.com|fb\.watch)$/],
  ["pinterest", /(^|\.)(pinterest\.(com?\.)?[a-z]{2,3}|pin\.it)$/],
];

/** The name of the social site at this address, or null for any other. */
export function socialSiteOf(url) {
  const hostname = URL.parse(url)?.hostname ?? "";
  return SITES.find(([, hosts]) => hosts.test(hostname))?.[0] ?? null;
}

function youtubeId({ hostname, pathname, searchParams }) {
  if (hostname === "youtu.be") return pathname.split("/")[1];
  return /^\/(?:shorts|live|embed)\/([\w-]+)/.exec(pathname)?.[1] ?? searchParams.get("v");
}

/** The address at which the same post comes with its caption. Any other is left as it is. */
export function captionAddress(url) {
  const site = socialSiteOf(url);
  if (site === "tiktok") return url.replace(/\/photo\/(?=\d)/, "/video/");
  const id = site === "youtube" && youtubeId(new URL(url));
  return id ? `https://www.youtube.com/watch?v=${encodeURIComponent(id)}` : url;
}
