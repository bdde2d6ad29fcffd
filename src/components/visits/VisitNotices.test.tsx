import { fireEvent, screen } from '@testing-library/react-native';

import { createVisitTestStore } from '../../../test/helpers/createVisitTestStore';
import { anna, createAttendee, createVisit } from '../../../test/helpers/recordFactories';
import { flushFrames, renderApp } from '../../../test/helpers/renderApp';

test('Home reports synced visits that need a decision and resets an over-limit amount', async () => {
  const { services, receiveRecords } = await createVisitTestStore({ scenario: 'single' });
  const attendees = [createAttendee(anna, 1400)];
  await receiveRecords(
    ...[1, 2, 3, 4].map((day) =>
      createVisit({ destinationId: 'audioversum', date: `2027-01-0${day}`, attendees }),
    ),
    createVisit({ date: '2025-01-01' }),
    createVisit({ attendees: [createAttendee({ ...anna, id: 'deleted-profile' }, 100)] }),
  );
  await renderApp({ services });
  expect(await screen.findByText(/1 visit is in no season/)).toBeOnTheScreen();
  expect(screen.getByText(/1 visit belongs to a deleted profile/)).toBeOnTheScreen();
  expect(screen.getByTestId('home-saved-total')).toHaveTextContent('€56');

  fireEvent.press(screen.getByTestId('over-limit-reset'));
  await flushFrames();
  await screen.findByText('Entries over the limit now count €0');
  expect(screen.getByTestId('home-saved-total')).toHaveTextContent('€42');
  expect(screen.queryByTestId('home-over-limit-notice')).toBeNull();
});
