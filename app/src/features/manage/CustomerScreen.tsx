import { customers } from '@cab/core/customers/schema';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Fact } from '../../ui/Fact';
import { ListRow } from '../../ui/ListRow';
import { PhoneLink } from '../../ui/PhoneLink';
import { Slip } from '../../ui/Slip';
import { RecordPage, type PageProps } from './RecordPage';

export function CustomerScreen(): ReactNode {
  return <CustomerPage {...useParams<'Customer'>()[0]} />;
}

export function CustomerPage(props: PageProps): ReactNode {
  const { id: customerId } = props;
  const go = useGo();
  const format = useFormat();
  const read = useRead(customers.get, { params: { id: customerId } });
  return (
    <RecordPage {...props} kind="Customer" calls={customers} read={read} name={read.data?.name}>
      {({ name, phone, archived }) => (
        <>
          <Slip>
            <Fact label="Phone">
              <PhoneLink phone={phone} text={format.phone(phone)} name={name} />
            </Fact>
          </Slip>
          <Slip ruled>
            {!archived && (
              <ListRow icon={Plus} title="Book a trip" onPress={() => go.to('TripForm', { customerId })} />
            )}
            <ListRow icon={Ticket} title="Trips" onPress={() => go.to('Trips', { customerId })} />
            <ListRow icon={FileText} title="Statement" onPress={() => go.to('Statement', { customerId })} />
          </Slip>
        </>
      )}
    </RecordPage>
  );
}
