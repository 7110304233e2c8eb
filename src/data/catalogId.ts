/** Converts "Film Burn" to "film-burn". Saved films store the result. */
export function toCatalogId(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}
