/** Options of the dev entry that apply before the app loads. */
type QueryFlag = 'samples' | 'largeText';

export function hasQueryFlag(flag: QueryFlag): boolean {
  return new URLSearchParams(window.location.search).has(flag);
}

export function reloadWithQueryFlag(flag: QueryFlag, isOn: boolean): void {
  const query = new URLSearchParams(window.location.search);
  if (isOn) {
    query.set(flag, '');
  } else {
    query.delete(flag);
  }
  window.location.search = query.toString();
}
