import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** One tap. The screen shows the same thing, so a device that cannot give it loses nothing. */
export function tapHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
