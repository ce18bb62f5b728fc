import { encodingNames, type Encoding } from '@cab/core/imports/schema';
import type { ReactNode } from 'react';
import { Segmented } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Importing } from './importing';

const encodings = Object.entries(encodingNames).map(([value, label]) => ({
  value: value as Encoding,
  label,
}));

const dateOrders = [
  { value: 'day_first', label: 'Day first' },
  { value: 'month_first', label: 'Month first' },
] as const;
const decimalMarks = [
  { value: 'point', label: 'Point: 12.50' },
  { value: 'comma', label: 'Comma: 12,50' },
] as const;

/** What only the user can say about a file. */
export function Questions({ importing }: { importing: Importing }): ReactNode {
  const { preview, corrections, problem, correct } = importing;
  const { dateOrder, decimalMark } = preview?.ambiguous ?? {};
  return (
    <>
      {(problem?.code === 'wrong_encoding' || !!corrections.encoding) && (
        <Select
          label="Encoding"
          hint="Check in the preview that names with accents look right."
          options={encodings}
          value={corrections.encoding}
          onChange={(encoding) => void correct({ encoding })}
        />
      )}
      {preview && preview.sheets.length > 1 && (
        <Select
          label="Tab"
          options={preview.sheets.map((value) => ({ value, label: value }))}
          value={corrections.sheet ?? preview.sheet}
          onChange={(sheet) => void correct({ sheet, columns: undefined })}
        />
      )}
      {!!dateOrder && (
        <Question
          label={`In “${dateOrder}”, does the day or the month come first?`}
          options={dateOrders}
          value={corrections.dateOrder}
          onChange={(value) => void correct({ dateOrder: value })}
        />
      )}
      {!!decimalMark && (
        <Question
          label={`The fare “${decimalMark}” can be read in two ways. Which mark comes before decimals?`}
          options={decimalMarks}
          value={corrections.decimalMark}
          onChange={(value) => void correct({ decimalMark: value })}
        />
      )}
    </>
  );
}

function Question<V>(props: Parameters<typeof Segmented<V>>[0]): ReactNode {
  const { colors } = useTheme();
  return (
    <Slip style={!props.value && { borderColor: colors.amber }}>
      <Text variant="strong" tone={props.value ? 'ink' : 'amber'}>
        {props.label}
      </Text>
      <Stack style={{ maxWidth: 400 }}>
        <Segmented {...props} />
      </Stack>
    </Slip>
  );
}
