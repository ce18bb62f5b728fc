import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../store/member';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** Where the user is, among the steps that this sheet needs. */
export function Steps({ steps, current }: { steps: string[]; current: string }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${steps.indexOf(current) + 1} of ${steps.length}: ${current}`}
      gap={4}
      align="flex-start"
    >
      {steps.map((step, index) => (
        <Stack key={step} gap={4} grow>
          <Bar share={index <= steps.indexOf(current) ? 1 : 0} height={3} />
          <Text
            variant="label"
            tone={step === current ? 'ink' : 'faint'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {step}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function Progress({ label, done, total }: { label: string; done: number; total: number }): ReactNode {
  const format = useFormat();
  return (
    <Stack
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuenow={done}
      aria-valuemax={total}
      gap={4}
    >
      <Text variant="small">{`${label}: ${format.number(done)} of ${format.number(total)}`}</Text>
      <Bar share={done / total} height={6} />
    </Stack>
  );
}

function Bar({ share, height }: { share: number; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.rule }}>
      <View style={{ width: `${100 * share}%`, height, backgroundColor: colors.ink }} />
    </View>
  );
}
