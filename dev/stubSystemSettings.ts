import { Linking } from 'react-native';

/** A browser has no system settings, and react-native-web no `Linking.openSettings`. */
export function stubSystemSettings(): void {
  Linking.openSettings ??= async () => alert('On a phone, this opens the system settings.');
}
