import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { CORNER, makeStyles } from './theme';
import { useToast } from './toast';
import { webProps } from './web-props';

type Props = {
  /** In E.164. */
  phone: string;
  /** The number as people write it. */
  text?: string;
  /** Whose it is, for a screen reader. */
  name?: string;
};

export function PhoneLink({ phone, text = phone, name }: Props): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  const href = `tel:${phone}`;
  const call = (): void => {
    Linking.openURL(href).catch(() =>
      toast(`This device can’t make calls. The number is ${text}.`, { tone: 'amber' }),
    );
  };
  return (
    <Press
      role="link"
      aria-label={name ? `Call ${name}, ${text}` : `Call ${text}`}
      onPress={Platform.OS === 'web' ? undefined : call}
      {...webProps({ href })}
      style={styles.link}
    >
      <Icon icon={Phone} size={16} />
      <Text variant="figure" style={styles.number}>
        {text}
      </Text>
    </Press>
  );
}

const useStyles = makeStyles(({ target }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    minHeight: target,
    maxWidth: '100%',
    borderRadius: CORNER,
  },
  number: { flexShrink: 1, textDecorationLine: 'underline' },
}));
