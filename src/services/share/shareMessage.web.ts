import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import type { ShareMethod } from './shareMethod';

/** Copies `message` in a browser without the Web Share API. */
export async function shareMessage(message: string): Promise<ShareMethod> {
  if (typeof navigator.share !== 'function') {
    const isCopied = await setStringAsync(message);
    if (!isCopied) throw new Error('The browser denied the clipboard write.');
    return 'clipboard';
  }
  try {
    await Share.share({ message });
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissal) throw error;
  }
  return 'shareSheet';
}
