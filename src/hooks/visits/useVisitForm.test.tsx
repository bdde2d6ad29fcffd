import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createTestStore } from '../../../test/helpers/createTestStore';
import { anna, ben, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import type { Visit } from '../../domain/records';
import { createEditDraft } from '../../domain/visits/visitDraft';
import { useVisitForm } from './useVisitForm';

jest.mock('../useDiscardGuard');
jest.mock('../useErrorHandler');
jest.mock('../useTranslation', () => ({ useTranslation: () => ({ t: String }) }));

const Stack = createStackNavigator();

test('a synced change updates the unedited fields of an open form and keeps the edited ones', async () => {
  const { store } = await createTestStore({ scenario: 'family' });
  const Providers = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="VisitEdit">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );
  const visit = createVisit({ attendees: [createAttendee(anna, 1000)] });
  const { result, rerender } = renderHook(
    (original: Visit) => useVisitForm(createEditDraft(original), original, undefined),
    { initialProps: visit, wrapper: Providers },
  );
  await act(async () => result.current.updateDraft({ companion: 'Oma' }));

  const attendees = [createAttendee(anna, 1200), createAttendee(ben, 500)];
  rerender({ ...visit, attendees, companion: 'Lisa', photoId: 'photo-a' });
  expect(result.current.draft).toMatchObject({ companion: 'Oma', photoId: 'photo-a' });
  expect(result.current.quote.totalCents).toBe(1700);
});
