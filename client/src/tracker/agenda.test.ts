import { expect, test } from 'vitest';
import { agendaOf } from './agenda.ts';

const trip = (id: string, time: string, more = {}) => ({
  id,
  scheduledAt: `2031-07-${time}:00Z`,
  state: 'assigned',
  seriesId: null,
  ...more,
});
const agenda = (trips, unfolded = []) =>
  agendaOf(trips, { today: '2031-07-14', timezone: 'Europe/London', unfolded }).map(({ trip, ...entry }) => ({
    id: trip.id,
    ...entry,
  }));

test('after the company’s midnight a series shows only its next trip, until it is unfolded', () => {
  const school = { seriesId: 'school' };
  const trips = [
    trip('a', '14T07:00', school),
    trip('b', '14T23:30'),
    ...['15', '16', '17'].map((day) => trip(day, `${day}T07:00`, school)),
  ];
  expect(agenda(trips)).toEqual([
    { id: 'a', opensLater: false, main: true, folded: 0 },
    { id: 'b', opensLater: true, main: false, folded: 0 },
    { id: '15', opensLater: false, main: false, folded: 2 },
  ]);
  expect(agenda(trips, ['school'])).toHaveLength(5);
});

test('the main trip is the started one, or else the first that is not waiting on the office', () => {
  const trips = [trip('declined', '14T07:00', { declinedAt: 'then' }), trip('next', '14T08:00')];
  const main = (all) =>
    agenda(all)
      .filter((entry) => entry.main)
      .map(({ id }) => id);
  expect(main(trips)).toEqual(['next']);
  expect(main([...trips, trip('started', '14T09:00', { state: 'started' })])).toEqual(['started']);
});
