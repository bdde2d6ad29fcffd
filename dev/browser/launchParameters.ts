import { z } from 'zod';

import { settingsSchema } from '../../src/domain/settings';
import type { AppServices } from '../../src/services/AppServices';
import { updateSettings } from '../../src/store/device/settings';
import { openAppStore } from '../../src/store/openAppStore';
import { SCENARIO_NAMES, seedScenario } from '../scenarios/seedScenario';
import { drawSamplePhoto } from './drawSamplePhoto';

const DISTINCT_PHOTO_COUNT = 12;

const countSchema = z.coerce.number().int().min(0);
const launchParametersSchema = z
  .object({
    language: settingsSchema.shape.language,
    mode: settingsSchema.shape.mode,
    design: z.coerce.number().pipe(settingsSchema.shape.design),
    deniedPermissions: z.string(),
    scenario: z.enum(SCENARIO_NAMES),
    visitCount: countSchema,
    photoCount: countSchema,
    destinationCount: countSchema,
    tripCount: countSchema,
    seed: countSchema,
  })
  .partial();

/** Writes the settings and the scenario of the URL's query to storage, and removes them from the URL. */
export async function applyLaunchParameters(services: AppServices): Promise<void> {
  const url = new URL(location.href);
  const { language, mode, design, scenario, ...counts } = launchParametersSchema.parse(
    Object.fromEntries(url.searchParams),
  );
  const store = await openAppStore(services);
  await store.dispatch(
    updateSettings((settings) => ({
      language: language ?? settings.language,
      mode: mode ?? settings.mode,
      design: design ?? settings.design,
    })),
  );

  const photoIds = scenario ? await store.dispatch(seedScenario({ scenario, ...counts })) : [];
  const photos: Promise<Uint8Array<ArrayBuffer>>[] = [];
  await Promise.all(
    photoIds.map(async (photoId, index) => {
      const photo = (photos[index % DISTINCT_PHOTO_COUNT] ??= drawSamplePhoto(index));
      await services.photoStorage.writePhoto(photoId, await photo);
    }),
  );

  for (const name of Object.keys(launchParametersSchema.shape)) url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
