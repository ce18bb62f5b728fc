import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { CarPage } from './CarScreen';
import { CustomerPage } from './CustomerScreen';
import { DriverPage } from './DriverScreen';

export const directories = {
  drivers: {
    noun: 'driver',
    screen: 'Driver',
    Page: DriverPage,
    endpoint: drivers.list,
    drawing: 'driver',
    advice: 'Add one to get the invite code for their phone.',
  },
  cars: {
    noun: 'car',
    screen: 'Car',
    Page: CarPage,
    endpoint: cars.list,
    drawing: 'cab',
    advice: 'Add your cars, so that each trip shows its plate.',
  },
  customers: {
    noun: 'customer',
    screen: 'Customer',
    Page: CustomerPage,
    endpoint: customers.list,
    drawing: 'cards',
    advice: 'Add them here, or as you book their first trip.',
  },
} as const;
