import { createTrip } from '../../../test/helpers/createTrip';
import { addCalendarDays } from '../isoDate';
import type { Trip } from '../records';
import { planNotifications, type NotificationTexts } from './planNotifications';

const texts: NotificationTexts = {
  channelNames: { reminders: 'Reminders', tips: 'Tips' },
  getReminderText: (trip) => ({ title: trip.destinationId, body: trip.date }),
  getTipText: (date) => ({ title: 'Tip', body: date }),
};

function createPlan(trips: Trip[], now: Date, isDailyTipEnabled = false) {
  return planNotifications({ trips, isDailyTipEnabled, texts, nowMs: now.getTime() });
}

test.each(['2027-03-28', '2027-10-31'])('a reminder on the DST day %s is at 08:00', (date) => {
  expect(createPlan([createTrip({ date })], new Date(2027, 0, 7))).toEqual([
    {
      id: 'trip-trip-1',
      channel: 'reminders',
      triggerAtMs: Date.parse(`${date}T08:00:00`),
      tripId: 'trip-1',
      title: 'axamer-lizum',
      body: date,
    },
  ]);
});

test('a trip today has a reminder only before 08:00', () => {
  expect(createPlan([createTrip()], new Date(2027, 0, 10, 7, 59))).toHaveLength(1);
  expect(createPlan([createTrip()], new Date(2027, 0, 10, 8))).toEqual([]);
});

test.each<Partial<Trip>>([{ status: 'cancelled' }, { status: 'done' }, { reminder: false }])(
  'a trip with %j has no reminder',
  (overrides) => {
    expect(createPlan([createTrip(overrides)], new Date(2027, 0, 7))).toEqual([]);
  },
);

test.each([
  [0, 0, 30],
  [55, 55, 5],
  [2_000, 60, 0],
])('%d trips yield the nearest %d reminders and %d tips', (tripCount, reminderCount, tipCount) => {
  const listDates = (length: number) =>
    Array.from({ length }, (_, index) => addCalendarDays('2027-01-08', index));
  const trips = listDates(tripCount).map((date) => createTrip({ id: date, date }));
  expect(createPlan(trips, new Date(2027, 0, 7, 10), true).map(({ id }) => id)).toEqual([
    ...listDates(reminderCount).map((date) => `trip-${date}`),
    ...listDates(tipCount).map((date) => `tip-${date}`),
  ]);
});
