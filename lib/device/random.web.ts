/** expo-crypto would add its AES module to the first load. */
export const getRandomValues = (bytes: Uint8Array<ArrayBuffer>): Uint8Array =>
  crypto.getRandomValues(bytes);
