import { Platform } from 'react-native';

/** In a browser only a button answers the space bar by itself. These props let a switch, a checkbox or a radio do so. */
export const onSpaceBar = (press: () => void): object =>
  Platform.OS === 'web'
    ? {
        onKeyDown(event: KeyboardEvent) {
          if (event.key !== ' ') return;
          event.preventDefault();
          press();
        },
      }
    : {};

/** At a computer Enter sends, and Shift+Enter makes a new line. On a touch screen Enter is left alone. */
export const onEnterKey = (send: () => void): object =>
  Platform.OS === 'web' && matchMedia('(pointer: fine)').matches
    ? {
        onKeyPress({ nativeEvent: event }: { nativeEvent: KeyboardEvent }) {
          if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
          event.preventDefault();
          send();
        },
      }
    : {};
