import { listReferencedPhotoIds, type LiveRecord } from '../../src/domain/records';
import { updateProState } from '../../src/store/pro/proState';
import { writeEntries } from '../../src/store/records/recordThunks';
import { selectToday } from '../../src/store/runtimeSlice';
import type { AppThunk } from '../../src/store/storeTypes';
import { createRandom } from './createRandom';
import { createDemoRecords } from './demoRecords';
import { generateDestinations, generateTrips, generateVisits } from './generateRecords';
import {
  createFamilyPasses,
  createScenarioPass,
  createScenarioSeason,
  FAMILY_PROFILES,
} from './household';

export const SCENARIO_NAMES = ['single', 'family', 'demo'] as const;

export interface ScenarioOptions {
  scenario: (typeof SCENARIO_NAMES)[number];
  /** Generated visits in the active season. */
  visitCount?: number;
  /** How many of the generated visits have a photo. */
  photoCount?: number;
  /** Generated custom destinations. */
  destinationCount?: number;
  tripCount?: number;
  seed?: number;
}

export function createScenarioRecords(options: ScenarioOptions, today: string): LiveRecord[] {
  const {
    scenario,
    photoCount = 0,
    visitCount = photoCount,
    destinationCount = 0,
    tripCount = 0,
    seed = 1,
  } = options;
  const season = createScenarioSeason(today);
  const profiles = scenario === 'single' ? FAMILY_PROFILES.slice(0, 1) : FAMILY_PROFILES;
  const context = { season, profiles, today, getRandom: createRandom(seed) };
  return [
    season,
    ...profiles,
    ...(scenario === 'single'
      ? profiles.map((profile) => createScenarioPass(season, profile, 50_000))
      : createFamilyPasses(season)),
    ...(scenario === 'demo' ? createDemoRecords(season, today) : []),
    ...generateDestinations(destinationCount, context),
    ...generateTrips(tripCount, context),
    ...generateVisits(visitCount, context).map((visit, index) =>
      index < photoCount ? { ...visit, photoId: visit.id } : visit,
    ),
  ];
}

/** Writes the scenario if the store is empty. Resolves with the ids of the photos that it refers to. */
export function seedScenario(options: ScenarioOptions): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { repository, services }) => {
    if (repository.listRecords().length > 0) return [];
    if (options.scenario !== 'single') {
      const { receipt = null } = await services.billing.purchase();
      await dispatch(updateProState({ isGrantedByStore: true, receipt }));
    }
    const records = createScenarioRecords(options, selectToday(getState()));
    await dispatch(writeEntries(() => records.map((record) => ({ record, isPending: true }))));
    return records.flatMap(listReferencedPhotoIds);
  };
}
