import { cars } from '@cab/core/fleet/cars';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { useRead } from '../../store/read';
import { Fact } from '../../ui/Fact';
import { Slip } from '../../ui/Slip';
import { RecordPage, type PageProps } from './RecordPage';

export function CarScreen(): ReactNode {
  return <CarPage {...useParams<'Car'>()[0]} />;
}

export function CarPage(props: PageProps): ReactNode {
  const read = useRead(cars.get, { params: { id: props.id } });
  return (
    <RecordPage {...props} kind="Car" calls={cars} read={read} name={read.data?.plate}>
      {(car) => (
        <Slip>
          <Fact label="Model">{car.model}</Fact>
          <Fact label="Seats" figure>
            {car.seats}
          </Fact>
          <Fact label="Default driver">{car.defaultDriverName ?? 'None'}</Fact>
        </Slip>
      )}
    </RecordPage>
  );
}
