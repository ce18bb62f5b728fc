import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { faces } from './fonts';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { CORNER, makeStyles } from './theme';

export type FieldProps = {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: ViewProps['style'];
};

type Props = FieldProps & { noteId?: string; children: ReactNode };

/** A control with its printed label above, and its error or hint below. */
export function Field({ label, hideLabel, hint, error, style, noteId, children }: Props): ReactNode {
  return (
    <Stack gap={4} style={style}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Row gap={4} align="flex-start">
          <Icon icon={CircleAlert} tone="red" size={17} />
          <Text id={noteId} role="alert" variant="small" tone="red" grow>
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="small" tone="faint">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({ colors, desk }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: desk ? 38 : 48,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: CORNER,
  },
  padded: { paddingHorizontal: 12, paddingVertical: 4, gap: 8 },
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineWidth: 1, outlineStyle: 'solid' },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  input: {
    ...faces.regular,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: desk ? 8 : 12,
    paddingVertical: 8,
    fontSize: desk ? 14 : 16,
    color: colors.ink,
  },
  figure: { ...faces.mono, fontSize: desk ? 15 : 17 },
  multiline: { minHeight: desk ? 56 : 80, textAlignVertical: 'top' },
  leading: { paddingLeft: desk ? 8 : 12 },
}));
