import { getRandomValues } from 'expo-crypto';

/**
 * Ids are made on the device, so that a double tap or a retry never makes a second row.
 * Browsers offer `randomUUID` only over HTTPS, which a phone trying the app on a local network does not have.
 */
export function newId() {
  const digits = [...getRandomValues(new Uint8Array(30))];
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => (digits.pop() % 16).toString(16));
}
