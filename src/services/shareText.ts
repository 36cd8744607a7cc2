import { Share } from 'react-native';

/** `offered`: the share sheet was shown, whatever the person then did. */
export type TextShared = 'offered' | 'copied';

export async function shareText(message: string): Promise<TextShared> {
  await Share.share({ message });
  return 'offered';
}
