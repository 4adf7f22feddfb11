export type ContactPickResult =
  | { outcome: 'picked'; name: string; emails: string[] }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' };

export interface ContactPicker {
  /** Opens the system contact picker. Rejects when the picked contact cannot be read. */
  pickContact(): Promise<ContactPickResult>;
}
