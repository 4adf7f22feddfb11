/** Returns `ids` with `id` removed if it is present, and appended otherwise. */
export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}
