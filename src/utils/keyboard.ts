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
