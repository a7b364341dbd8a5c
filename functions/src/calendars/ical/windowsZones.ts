import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

const ANY_TERRITORY = '001';

/** The IANA zone for each name that Outlook and Exchange use, by the name in lower case. */
export const windowsZones: ReadonlyMap<string, string> = new Map<string, string>([
  ...WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === ANY_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]] as const,
  ),
  ['tzone://microsoft/utc', 'UTC'],
  // The package gives Almaty and Chihuahua, whose clocks have since moved by an hour.
  ['central asia standard time', 'Asia/Bishkek'],
  ['mountain standard time (mexico)', 'America/Mazatlan'],
]);
