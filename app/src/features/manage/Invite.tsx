import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';
import { useServices } from '../../store/hooks';
import { useCompany, useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CORNER, makeStyles, palettes } from '../../ui/theme';
import { useNow } from '../../ui/timing';
import { useToast } from '../../ui/toast';

const QrCode = lazy<ComponentType<QRCodeProps>>(() =>
  // The code and the link still work if this can't be fetched.
  import('react-native-qrcode-svg').catch(() => ({ default: () => null })),
);
const QR_SIZE = 116;
const QUIET_ZONE = 12;

type Props = { inviteCode: string | null; inviteExpiresAt: string | null; onRenew: () => unknown };

/** An invite in three forms: a code to read out, a link to send and a QR code to show. */
export function Invite({ inviteCode, inviteExpiresAt, onRenew }: Props): ReactNode {
  const styles = useStyles();
  const { serverUrl, copyText, shareText } = useServices();
  const company = useCompany();
  const format = useFormat();
  const toast = useToast();
  const [copied, setCopied] = useState<string>();
  const now = useNow();

  if (!inviteCode || !inviteExpiresAt || Date.parse(inviteExpiresAt) < now) {
    return (
      <Banner
        title="No invite is open"
        body="An invite works once, for 7 days."
        action={<Button label="New invite" onPress={onRenew} />}
      />
    );
  }

  const link = `${serverUrl}/join/${inviteCode}`;
  const copy = (): Promise<void> =>
    copyText(link).then(
      () => setCopied(link),
      () => toast(`It couldn’t be copied. The link is ${link}`, { tone: 'amber' }),
    );
  return (
    <Stack>
      <Row wrap align="flex-start">
        <Stack gap={4} style={styles.words}>
          <Text variant="label">Invite code</Text>
          <Text variant="figure" size={28} selectable testID="invite-code" maxFontSizeMultiplier={1}>
            {inviteCode}
          </Text>
          <Text variant="small" tone="faint">
            Read it out, send the link or let them scan. It works once, until{' '}
            {format.dateTime(inviteExpiresAt)}.
          </Text>
        </Stack>
        <View role="img" aria-label="QR code of the invite link" style={styles.qr}>
          <Suspense>
            <QrCode
              value={link}
              size={QR_SIZE}
              color={palettes.light.ink}
              backgroundColor={palettes.light.paper}
            />
          </Suspense>
        </View>
      </Row>
      <Row wrap>
        {shareText && (
          <Button
            label="Share"
            icon={Share}
            onPress={() => shareText(`Join ${company.name}: ${link} (code ${inviteCode})`)}
          />
        )}
        <Button
          label={copied === link ? 'Link copied' : 'Copy link'}
          kind={shareText ? 'outline' : 'primary'}
          icon={copied === link ? Check : Copy}
          onPress={copy}
        />
        <Button label="New invite" kind="quiet" onPress={onRenew} />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  words: { flexGrow: 1, flexBasis: 136 },
  // Cameras want dark on light, in the dark theme too.
  qr: {
    width: QR_SIZE + 2 * QUIET_ZONE,
    aspectRatio: 1,
    padding: QUIET_ZONE,
    borderRadius: CORNER,
    backgroundColor: palettes.light.paper,
  },
}));
