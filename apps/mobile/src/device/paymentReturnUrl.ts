/** The API redirects here at the end of a checkout, which closes the in-app browser. */
export const PAYMENT_RETURN_URL = "rueda://payment-return";
