import { type NativeModule, requireNativeModule } from 'expo';
import type { ExpoKeyEventModuleEvents, KeyPressEvent } from 'expo-key-event';
import { Platform } from 'react-native';

import type { KeyboardInput, KeyPress } from '@/services/KeyboardInput';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { ANDROID_KEY_CODES, IOS_KEY_CODES } from './keyCodes';

/** expo-key-event exports only React hooks, so this service uses its native module directly. */
declare class KeyEventModule extends NativeModule<ExpoKeyEventModuleEvents> {
  /** Adds an invisible view and gives it the keyboard focus. The view consumes no key. */
  startListening(): void;
  stopListening(): void;
}

const ExpoKeyEvent = requireNativeModule<KeyEventModule>('ExpoKeyEvent');
const IS_ANDROID = Platform.OS === 'android';
const KEY_CODES = IS_ANDROID ? ANDROID_KEY_CODES : IOS_KEY_CODES;

/** The standalone app's hardware keyboard. */
export class NativeKeyboardInput implements KeyboardInput {
  readonly codeSource = IS_ANDROID ? 'layout' : 'physical';

  subscribe(listener: (keyPress: KeyPress) => void): Unsubscribe {
    const subscription = ExpoKeyEvent.addListener('onKeyPress', (event) => {
      const keyPress = toKeyPress(event);
      if (keyPress !== null) listener(keyPress);
    });
    // Only a new view takes the focus back from a text field.
    ExpoKeyEvent.stopListening();
    ExpoKeyEvent.startListening();

    return () => {
      subscription.remove();
      if (ExpoKeyEvent.listenerCount('onKeyPress') === 0) ExpoKeyEvent.stopListening();
    };
  }
}

function toKeyPress(event: KeyPressEvent): KeyPress | null {
  const code = KEY_CODES.get(Number(event.key));
  if (code === undefined || event.altKey) return null;
  // Android repeats a held key, which would enter its note on every step. iOS never repeats, and
  // sets `repeat` on a new press whose previous release it missed.
  if (IS_ANDROID && event.repeat && !code.startsWith('Arrow')) return null;
  return {
    code,
    isShiftPressed: Boolean(event.shiftKey),
    isCommandPressed: Boolean(event.metaKey || event.ctrlKey),
  };
}
