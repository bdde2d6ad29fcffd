import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createSequentialId } from '../../../dev/scenarios/createRandom';
import { createScenarioSeason } from '../../../dev/scenarios/household';
import { createTestStore } from '../../../test/helpers/createTestStore';
import { flushFrames, renderApp } from '../../../test/helpers/renderApp';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { commitChanges } from '../../store/records/recordThunks';
import type { AppDispatch } from '../../store/storeTypes';
import * as missingRecordModule from './MissingRecordScreen';

const TRIP_ID = createSequentialId(4, 0);
const renderMissingRecord = jest.spyOn(missingRecordModule, 'MissingRecordScreen');

async function openRecord(path: string) {
  const { store, services } = await createTestStore({ scenario: 'demo', destinationCount: 1 });
  await store.dispatch(commitChanges([createSaveChange(createScenarioSeason('2027-10-01'))]));
  await renderApp({ path, services });
}

beforeEach(() => renderMissingRecord.mockClear());

test.each([
  ['Delete profile', `profiles/${createSequentialId(0, 2)}`],
  ['Delete season', 'season?seasonId=season-2027'],
  ['Remove discount', 'discounts/season-2026~wsg-tirol'],
  ['Delete trip', `trips/${TRIP_ID}`],
  ['Delete destination', `destinations/${createSequentialId(2, 0)}`],
  ['Delete visit', `visits/${createSequentialId(2026, 52)}`],
])('"%s" leaves the screen without rendering the missing-record state', async (name, path) => {
  await openRecord(path);
  fireEvent.press(screen.getByRole('button', { name: new RegExp(name) }));
  fireEvent.press(await screen.findByTestId('dialog-confirm'));
  await screen.findByTestId('toast');
  await waitFor(() =>
    expect(screen.queryAllByTestId('header-back', { includeHiddenElements: true }).length).toBe(0),
  );
  expect(renderMissingRecord).not.toHaveBeenCalled();
});

test('a record that is deleted elsewhere turns its open screen into the missing-record state', async () => {
  await openRecord(`trips/${TRIP_ID}`);
  const dispatch: AppDispatch = screen.UNSAFE_getByType(Provider).props.store.dispatch;
  await act(() => dispatch(commitChanges([createDeleteChange({ kind: 'trip', id: TRIP_ID })])));
  await flushFrames();
  expect(renderMissingRecord).toHaveBeenCalled();
  expect(screen.getByText('Trip not found')).toBeOnTheScreen();
});
