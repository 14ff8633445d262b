interface AccessTokenClaims {
  /** The id of the auth session. */
  sid: string;
  /** The expiry by the server's clock, in epoch seconds. */
  exp: number;
}

export function readTokenClaims(accessToken: string): AccessTokenClaims {
  const [, payload = ""] = accessToken.split(".");
  return JSON.parse(atob(payload.replaceAll("-", "+").replaceAll("_", "/")));
}
