import { subYears } from 'date-fns/subYears';

import { groupByKey } from '../groupByKey';
import {
  addCalendarDays,
  formatIsoDate,
  getIsoMonth,
  parseIsoDate,
  type IsoDate,
  type IsoMonth,
} from '../isoDate';
import type { Season, Visit } from '../records';
import { findSeasonByDate } from '../seasons';

/** A visit with a photo. */
export type Memory = Visit & { photoId: string };

export type MemoryRow = { key: string } & (
  | { type: 'season'; season: Season | undefined; photoCount: number }
  | { type: 'month'; month: IsoMonth }
  | { type: 'single' | 'pair'; memories: Memory[] }
);

const YEAR_AGO_DAY_OFFSETS = [0, 1, -1, 2, -2, 3, -3];

export function isMemory(visit: Visit): visit is Memory {
  return visit.photoId !== undefined;
}

/** Returns the week around the date one year before `today`, nearest day first. */
export function listYearAgoDates(today: IsoDate): IsoDate[] {
  const anniversary = formatIsoDate(subYears(parseIsoDate(today), 1));
  return YEAR_AGO_DAY_OFFSETS.map((dayOffset) => addCalendarDays(anniversary, dayOffset));
}

/** An odd count starts with one full-width photo, so no row has a gap. */
function buildPhotoRows(memories: Memory[]): MemoryRow[] {
  const rows: MemoryRow[] = [];
  for (let endIndex = 2 - (memories.length % 2); endIndex <= memories.length; endIndex += 2) {
    const rowMemories = memories.slice(Math.max(0, endIndex - 2), endIndex);
    rows.push({
      key: `photos:${rowMemories[0]?.id}`,
      type: endIndex === 1 ? 'single' : 'pair',
      memories: rowMemories,
    });
  }
  return rows;
}

/** Groups `memories` under season and month headings, keeping their order. */
export function buildMemoryRows(
  memories: readonly Memory[],
  seasons: readonly Season[],
): MemoryRow[] {
  const rows: MemoryRow[] = [];
  groupByKey(memories, ({ date }) => findSeasonByDate(seasons, date)).forEach(
    (seasonMemories, season) => {
      rows.push({
        key: `season:${season?.id}`,
        type: 'season',
        season,
        photoCount: seasonMemories.length,
      });
      groupByKey(seasonMemories, ({ date }) => getIsoMonth(date)).forEach((monthMemories, month) =>
        rows.push(
          { key: `${month}:${season?.id}`, type: 'month', month },
          ...buildPhotoRows(monthMemories),
        ),
      );
    },
  );
  return rows;
}
