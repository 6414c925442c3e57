import type { Occurrence } from '@pencilled/core/occurrences';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { TOUCH_TARGET } from '@/constants/theme';

import { minutesOf } from './minutes';

/** The hours that a week's columns show, and how tall each is. */
export interface HourScale {
  readonly firstHour: number;
  readonly lastHour: number;
  readonly hourHeight: number;
}

/** A coloured block in a day's column. It holds several events when they are too many to part. */
export interface DayBlock {
  readonly occurrences: Group;
  readonly top: number;
  readonly bottom: number;
  readonly lane: number;
  readonly laneCount: number;
}

/** How many events a day's column can draw apart: side by side, and in all. */
export interface DayRoom {
  readonly maxLanes: number;
  readonly maxBlocks: number;
}

type Group = [Occurrence, ...Occurrence[]];
type Lane = Group[];

const USUAL_HOURS = { first: 8, last: 19 };
/** Morning, afternoon and evening end at these hours. */
const PARTS_OF_DAY = [12, 17, 24];

function startOf({ event }: Occurrence): number {
  return minutesOf(event.startTime ?? '00:00');
}

/** An event with no end is drawn an hour long. */
function endOf(occurrence: Occurrence): number {
  const { endTime } = occurrence.event;
  return endTime ? minutesOf(endTime) : Math.min(startOf(occurrence) + minutesInHour, minutesInDay);
}

/** Whether it stands in a column at its hour. The others lie across the top of the week. */
export function isWithinADay({ event, date, lastDate }: Occurrence): boolean {
  return event.startTime !== null && date === lastDate;
}

export function hourScaleFor(timed: readonly Occurrence[], hourHeight: number): HourScale {
  const starts = timed.map((each) => Math.floor(startOf(each) / minutesInHour));
  const ends = timed.map((each) => Math.ceil(endOf(each) / minutesInHour));
  return {
    firstHour: Math.min(USUAL_HOURS.first, ...starts),
    lastHour: Math.max(USUAL_HOURS.last, ...ends),
    hourHeight,
  };
}

export function heightAt(minutes: number, { firstHour, hourHeight }: HourScale): number {
  return (minutes / minutesInHour - firstHour) * hourHeight;
}

function groupOverlapping(timed: readonly Occurrence[]): Group[] {
  const groups: Group[] = [];
  let groupEnd = 0;
  for (const occurrence of timed) {
    if (startOf(occurrence) < groupEnd) groups.at(-1)?.push(occurrence);
    else groups.push([occurrence]);
    groupEnd = Math.max(groupEnd, endOf(occurrence));
  }
  return groups;
}

function groupByPartOfDay(timed: readonly Occurrence[]): Group[] {
  const partOf = (occurrence: Occurrence): number | undefined =>
    PARTS_OF_DAY.find((endHour) => startOf(occurrence) < endHour * minutesInHour);
  return PARTS_OF_DAY.flatMap((part): Group[] => {
    const [first, ...rest] = timed.filter((occurrence) => partOf(occurrence) === part);
    return first ? [[first, ...rest]] : [];
  });
}

/** Puts each occurrence, in order, into the first lane whose last one it can follow. */
export function shareOutLanes(
  occurrences: readonly Occurrence[],
  canFollow: (earlier: Occurrence, later: Occurrence) => boolean,
): Occurrence[][] {
  const lanes: Occurrence[][] = [];
  for (const occurrence of occurrences) {
    const free = lanes.find((lane) => lane.every((earlier) => canFollow(earlier, occurrence)));
    if (free) free.push(occurrence);
    else lanes.push([occurrence]);
  }
  return lanes;
}

function lanesOf(group: Group, maxLanes: number): Lane[] {
  const lanes = shareOutLanes(group, (earlier, later) => endOf(earlier) <= startOf(later));
  return lanes.length > maxLanes ? [[group]] : lanes.map((lane) => lane.map((each) => [each]));
}

/**
 * Places a day's timed events, given in order. Those that overlap stand side by side. A block is
 * always tall enough to tap, and pushes the next one down if it must. A day with too many
 * events gets one block for each of its parts.
 */
export function layOutDay(
  timed: readonly Occurrence[],
  scale: HourScale,
  { maxLanes, maxBlocks }: DayRoom,
): DayBlock[] {
  const stretches =
    timed.length > maxBlocks
      ? [[groupByPartOfDay(timed)]]
      : groupOverlapping(timed).map((group) => lanesOf(group, maxLanes));

  const blocks: DayBlock[] = [];
  for (const lanes of stretches) {
    const stretchTop = Math.max(0, ...blocks.map(({ bottom }) => bottom));
    for (const [lane, contents] of lanes.entries()) {
      let bottom = stretchTop;
      for (const occurrences of contents) {
        const top = Math.max(bottom, heightAt(startOf(occurrences[0]), scale));
        const end = Math.max(...occurrences.map(endOf));
        bottom = Math.max(top + TOUCH_TARGET, heightAt(end, scale));
        blocks.push({ occurrences, top, bottom, lane, laneCount: lanes.length });
      }
    }
  }
  return blocks;
}
