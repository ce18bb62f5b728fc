import { getCustomerStatement, getDriverStatement, type Statement } from '@cab/core/reports/schema';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useServices } from '../../store/hooks';
import { useCompany, useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { ExportButton } from '../exports/ExportButton';
import { workFigures, type Figure } from './measures';
import { PeriodPicker } from './PeriodPicker';
import { usePeriod } from './periods';
import { statementPage } from './statement-page';
import { StatementRow } from './StatementRow';
import { FigureBoxes, TakingsSlip } from './Totals';

export function StatementScreen(): ReactNode {
  const [{ driverId, customerId }] = useParams<'Statement'>();
  const go = useGo();
  const id = driverId ?? customerId;
  if (id) return <StatementOf id={id} isDriver={!!driverId} />;
  return (
    <Screen title="Statement">
      <EmptyState drawing="cards" title="Whose statement?" body="Choose a driver or a customer in Reports.">
        <Button label="Open Reports" onPress={() => go.to('Reports')} />
      </EmptyState>
    </Screen>
  );
}

function StatementOf({ id, isDriver }: { id: string; isDriver: boolean }): ReactNode {
  const [params, setParams] = useParams<'Statement'>();
  const { period, spelled } = usePeriod(params);
  const { desk, gutter } = useTheme();
  const { files } = useServices();
  const toast = useToast();
  const company = useCompany();
  const format = useFormat();
  const endpoint = isDriver ? getDriverStatement : getCustomerStatement;
  const input = { params: { id }, query: period };
  const read = useRead(endpoint, input);
  const statement = read.data;

  const title = isDriver ? 'Driver statement' : 'Customer statement';
  const figures = statement && isDriver ? workFigures(statement.totals, format) : [];
  const worthPrinting = !!statement && (statement.items.length > 0 || !!statement.totals.onDutyMinutes);
  const print = worthPrinting && (
    <Button
      label="Print"
      icon={Printer}
      onPress={() =>
        files
          .print(statementPage({ title, period: spelled, company, statement, figures }, format))
          .catch(() => toast('The statement couldn’t be printed. Try again, or export it.', { tone: 'red' }))
      }
    />
  );

  return (
    <Screen
      title="Statement"
      subtitle={spelled}
      scroll={false}
      actions={
        <>
          {statement && (
            <ExportButton
              list={endpoint}
              input={input}
              name={`statement ${statement.name} ${period.from} to ${period.to}`}
            />
          )}
          {desk && print}
        </>
      }
      toolbar={<PeriodPicker period={period} onChange={setParams} />}
      footer={!desk && print}
    >
      <List
        look="bare"
        source={{ ...read, items: statement?.items }}
        keyOf={(line) => line.id}
        renderItem={(line, index) => <StatementRow line={line} first={index === 0} />}
        empty={
          <EmptyState
            title="No trips in this period"
            body="Completed trips and no-show fees show here. Try another period."
          />
        }
        header={
          statement && <Heading title={title} statement={statement} figures={worthPrinting ? figures : []} />
        }
        footer={<Stack style={{ height: gutter }} />}
      />
    </Screen>
  );
}

function Heading({
  title,
  statement,
  figures,
}: {
  title: string;
  statement: Statement;
  figures: Figure[];
}): ReactNode {
  const { name, phone, totals, items } = statement;
  const { desk, gutter } = useTheme();
  const format = useFormat();
  return (
    <Stack gap={16} style={{ paddingHorizontal: gutter, paddingVertical: 8 }}>
      <Stack gap={16} style={desk && { flexDirection: 'row' }}>
        <Stack gap={16} grow={desk} justify="space-between">
          <Stack gap={2}>
            <Text variant="label">{title}</Text>
            <Text variant="title">{name}</Text>
            <Text tone="faint">{format.phone(phone)}</Text>
          </Stack>
          {figures.length > 0 && <FigureBoxes figures={figures} />}
        </Stack>
        {items.length > 0 && <TakingsSlip totals={totals} style={desk && { width: 300 }} />}
      </Stack>
      {items.length > 0 && <Section title={format.count(items.length, 'trip')} />}
    </Stack>
  );
}
