import { refuse } from '@domain/errors';

const LIMIT_MB = 2;

export function checkCalendarSize(bytes: number): void {
  if (bytes > LIMIT_MB * 1024 * 1024) refuse('calendar_too_large', { limitMb: LIMIT_MB });
}
