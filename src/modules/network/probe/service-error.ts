/** A proxy or a captive portal that requires authentication. */
const NETWORK_AUTHENTICATION_STATUSES = [407, 511];

/** An error status crossed the network over TLS, so it is the fault of the service that sent it. */
export function isServiceErrorStatus(httpStatus: number): boolean {
  return httpStatus >= 400 && !NETWORK_AUTHENTICATION_STATUSES.includes(httpStatus);
}
