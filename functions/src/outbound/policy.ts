/** Which hosts the server may call, and where they are. */
export type OutboundPolicy = {
  /** The address at which a URL is really served. */
  locate(url: URL): URL;
  /** Whether plain http and private addresses may be called. */
  allowPrivate: boolean;
};

export const PUBLIC_HOSTS_ONLY: OutboundPolicy = {
  locate: url => url,
  allowPrivate: false,
};
