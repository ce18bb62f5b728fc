import {
  fieldNames,
  fieldsOf,
  mayRepeat,
  type ImportField,
  type ImportKind,
} from '@cab/core/imports/columns';
import type { Preview } from '@cab/core/imports/schema';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Select } from '../../ui/Select';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Importing } from './importing';

type Props = { kind: ImportKind; preview: Preview; importing: Importing };

const IGNORED = 'ignored';

export function ColumnsStep({ kind, preview, importing }: Props): ReactNode {
  const { desk } = useTheme();
  const fields = importing.corrections.columns ?? preview.columns.map(({ field }) => field);
  const options = [
    { value: IGNORED, label: 'Not imported' } as const,
    ...fieldsOf[kind].map((value) => ({ value, label: fieldNames[value] })),
  ];

  /** A field has one column, so it leaves the one that had it. */
  function match(column: number, choice: ImportField | typeof IGNORED): void {
    const columns = fields.map((field) => (field === choice && !mayRepeat(field) ? null : field));
    columns[column] = choice === IGNORED ? null : choice;
    void importing.correct({ columns });
  }

  return (
    <>
      {preview.missing.length > 0 && (
        <Banner
          title={`Still needed: ${preview.missing.map((field) => fieldNames[field]).join(', ')}`}
          body="Say below which column holds each. If none does, add it to the sheet and choose the file again."
        />
      )}
      <Section title="What each column holds">
        <Slip ruled>
          {preview.columns.map(({ header, sample }, column) => {
            const name = header || `Column ${column + 1}`;
            const field = fields[column];
            return (
              (!!sample || !!field) && (
                <Row key={column} style={{ paddingHorizontal: 12, paddingVertical: desk ? 4 : 8 }}>
                  <Stack
                    gap={desk ? 16 : 0}
                    grow
                    style={desk && { flexDirection: 'row', alignItems: 'center' }}
                  >
                    <Text
                      variant="strong"
                      tone={field ? 'ink' : 'faint'}
                      numberOfLines={2}
                      style={desk && { width: 220 }}
                    >
                      {name}
                    </Text>
                    <Text variant="small" tone="faint" numberOfLines={1} grow={desk}>
                      {sample || 'Empty'}
                    </Text>
                  </Stack>
                  {!!field && <Icon icon={ArrowRight} tone="faint" size={16} />}
                  <Select
                    hideLabel
                    label={name}
                    options={options}
                    value={field ?? IGNORED}
                    onChange={(choice) => match(column, choice)}
                    style={{ width: desk ? 260 : '50%' }}
                  />
                </Row>
              )
            );
          })}
        </Slip>
      </Section>
    </>
  );
}
