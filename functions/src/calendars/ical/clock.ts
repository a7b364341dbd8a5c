import type ICAL from 'ical.js';
import { DAY } from '@domain/dates';
import { refuse } from '@domain/errors';
import { dayOf, textOf, UTC, type WallTime, type WrittenTime } from './values';
import { momentIn, wallTimeIn, type Zone } from './zones';

const LAST_SECOND = DAY - 1000;

/** Relates the times written in one calendar to each other and to the listing's days. */
export class Clock {
  private readonly ownerZoneName: string | undefined;

  constructor(
    calendar: ICAL.Component,
    private readonly listingZone: Zone,
    private readonly findZone: (name: string) => Zone | undefined,
  ) {
    const [definition, ...others] = calendar.getAllSubcomponents('vtimezone');
    const onlyZoneName = definition && others.length === 0 ? textOf(definition, 'tzid') : undefined;
    this.ownerZoneName = textOf(calendar, 'x-wr-timezone') ?? onlyZoneName;
  }

  momentOf(time: WrittenTime): number {
    return momentIn(this.zoneOf(time), time.wall);
  }

  listingDayAt(moment: number): number {
    return dayOf(wallTimeIn(this.listingZone, moment));
  }

  /** Where `time` falls on the clock of the event that begins at `start`. */
  onClockOf(start: WrittenTime, time: WrittenTime): WallTime {
    if (start.isDate) return this.dayMeantBy(time) * DAY;
    if (!time.zoneName || time.zoneName === start.zoneName) return time.wall;
    return wallTimeIn(this.zoneOf(start), this.momentOf(time));
  }

  /** Outlook names a day of an all-day series by its owner's midnight in UTC, which can be the day before. */
  private dayMeantBy({ wall, zoneName }: WrittenTime): number {
    const timeOfDay = wall - dayOf(wall) * DAY;
    if (zoneName !== UTC || timeOfDay === 0 || timeOfDay === LAST_SECOND) return dayOf(wall);
    const ownerZone = this.ownerZoneName ? this.findZone(this.ownerZoneName) : undefined;
    return dayOf(wallTimeIn(ownerZone ?? this.listingZone, wall));
  }

  private zoneOf({ zoneName }: WrittenTime): Zone {
    return zoneName ? (this.findZone(zoneName) ?? refuse('calendar_unreadable')) : this.listingZone;
  }
}
