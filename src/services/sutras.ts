import { loadAsync } from 'expo-font';
import type { FaceRole, Script, Typeface } from '@/lib/sutras';

export { default as shelf } from '../../assets/generated/sutras';

export function readerFont(script: Script, role: FaceRole): string {
  return `Reader-${script}-${role}`;
}

export async function loadTypeface(script: Script, typeface: Typeface): Promise<void> {
  const { body, bold, spare } = typeface.files();
  await loadAsync({
    [readerFont(script, 'body')]: body,
    [readerFont(script, 'bold')]: bold,
    [readerFont(script, 'spare')]: spare,
  });
}
