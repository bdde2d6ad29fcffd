import { createTestStore } from '../../../test/helpers/createTestStore';
import { COLLAGE_TEMPLATE, DEFAULT_CARD_DRAFT } from '../../domain/cards/cardDraft';
import { saveSeasonCard, selectSeasonCards } from './seasonCards';

const draft = { ...DEFAULT_CARD_DRAFT, photoIds: ['photo-1'] };

test('saveSeasonCard stores equal drafts once, without photoIds outside the collage', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  await Promise.all(
    [draft, DEFAULT_CARD_DRAFT].map((value) =>
      store.dispatch(saveSeasonCard('season-2026', value)),
    ),
  );
  expect(selectSeasonCards(store.getState())).toMatchObject([{ template: 1, photoIds: [] }]);
});

test('saveSeasonCard keeps earlier cards of a closed season across a restart', async () => {
  const { store, services } = await createTestStore({ scenario: 'demo' });
  await store.dispatch(saveSeasonCard('season-2025', draft));
  jest.setSystemTime(Date.now() + 1);
  await store.dispatch(saveSeasonCard('season-2025', { ...draft, template: COLLAGE_TEMPLATE }));
  const restarted = await createTestStore({ services });
  expect(selectSeasonCards(restarted.store.getState())).toMatchObject([
    { template: COLLAGE_TEMPLATE, photoIds: ['photo-1'] },
    { template: 1 },
  ]);
});
