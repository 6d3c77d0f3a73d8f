/** Phones decode with the platform's own scanner, which needs no set-up. */
export async function prepareDecoder() {}
