/** A phone build contains its own bundle and assets. */
export async function cacheRelease() {}
