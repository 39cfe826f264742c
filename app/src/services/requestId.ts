import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, and a school may serve HTTP. */
export function newRequestId(): string {
  const hex = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
