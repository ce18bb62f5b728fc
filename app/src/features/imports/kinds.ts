import type { ImportKind } from '@cab/core/imports/columns';

/** In the order in which a firm should bring them: each may name those before it. */
export const kinds: Record<ImportKind, { label: string; noun: string; needs: string; takes?: string }> = {
  drivers: {
    label: 'Drivers',
    noun: 'driver',
    needs: 'Name and phone',
    takes: 'Licence number, the plate of their car',
  },
  cars: { label: 'Cars', noun: 'car', needs: 'Plate and model', takes: 'Make, seats, default driver' },
  customers: {
    label: 'Customers',
    noun: 'customer',
    needs: 'Name and phone',
    takes: 'First and last name apart, as address books export them',
  },
  trips: {
    label: 'Bookings',
    noun: 'trip',
    needs: 'Date, time, name, phone, pickup and drop',
    takes: 'Driver, car, passengers, flight, fare, payment, bill to, notes',
  },
};
