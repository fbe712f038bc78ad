export type RequestFailure =
  /** No connection, or the connection broke. The server may still have handled the request. */
  | { kind: 'unreachable' }
  /** No complete reply within the timeout. The server may still have handled the request. */
  | { kind: 'timeout' }
  /** The server failed, could not send mail, or sent a reply that is not the API's. Worth retrying. */
  | { kind: 'serverError' }
  | { kind: 'rateLimited' }
  /** The server will never accept this request, such as one with a malformed address or an unknown blend. */
  | { kind: 'invalidRequest' }
  /** "Code invalid or expired". */
  | { kind: 'invalidCode' }
  /** The device has no session, or has one for another account than the request names. Nothing was stored. */
  | { kind: 'signedOut' }
  /** 403: the session expired or was revoked, or the account was deleted. "Sign in again". */
  | { kind: 'forbidden' }
  /** 409: the server was restored from an older backup. Reset the checkpoints and mark, and push everything. */
  | { kind: 'unknownMark' }
  /** The device's token store could not be read or written. */
  | { kind: 'tokenStoreError' };

/** The outcome of a request. Clients resolve with a failure and never reject. */
export type RequestResult<T = void> = { kind: 'ok'; value: T } | RequestFailure;
