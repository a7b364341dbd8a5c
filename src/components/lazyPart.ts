import { lazy, type ComponentType } from 'react';

/** A heavy part that a browser fetches when it is first shown. With no network it stays blank, and the screen around it works. */
export const lazyPart = <Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) =>
  lazy<ComponentType<Props>>(() => load().catch(() => ({ default: () => null })));
