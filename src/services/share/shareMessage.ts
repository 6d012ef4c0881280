import { Share } from 'react-native';
import type { ShareMethod } from './shareMethod';

export async function shareMessage(message: string): Promise<ShareMethod> {
  await Share.share({ message });
  return 'shareSheet';
}
