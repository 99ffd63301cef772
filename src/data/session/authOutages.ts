const SESSION_CALLS =
  /identitytoolkit\.googleapis\.com\/v1\/accounts:lookup|securetoken\.googleapis\.com\/v1\/token/;

let isInstalled = false;

/**
 * At a cold start, Firebase erases the session unless its lookup succeeds or the network fails.
 * It has no setting for that, so a busy or broken Auth server is made to look like a failed network.
 */
export function keepSessionThroughAuthOutages(): void {
  if (isInstalled) {
    return;
  }
  isInstalled = true;
  const plainFetch = globalThis.fetch;
  globalThis.fetch = async (address: RequestInfo | URL, init?: RequestInit) => {
    const response = await plainFetch(address as RequestInfo, init);
    const { status } = response;
    if (
      (status === 408 || status === 429 || status >= 500) &&
      SESSION_CALLS.test(String(address))
    ) {
      throw new TypeError(`Firebase Auth answered ${status}.`);
    }
    return response;
  };
}
