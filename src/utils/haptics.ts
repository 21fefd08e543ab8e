import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

export function playHapticTick(): void {
    void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
