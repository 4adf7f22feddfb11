/** Counts Unicode code points, the unit in which the server measures every length limit. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Formats a count with its noun, such as "1 plan" or "4 people". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Removes the zero-width spaces and direction marks that contact apps add to copied text. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

/** Replaces spaces with no-break spaces, so that a phone number stays on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
