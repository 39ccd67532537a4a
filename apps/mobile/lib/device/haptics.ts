import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
