import { getRandomBytesAsync } from 'expo-crypto';

export async function createRandomBase64(byteCount: number): Promise<string> {
  // The synchronous getRandomBytes falls back to Math.random in development builds.
  const bytes = await getRandomBytesAsync(byteCount);
  return btoa(String.fromCharCode(...bytes));
}
