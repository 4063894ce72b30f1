import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

function ignoreError(): void {
  // Haptics are feedback only: a device without an actuator rejects, and nothing depends on it.
}

/** For a key press or a detent. */
export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

/** For a hold that takes effect. */
export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
}
