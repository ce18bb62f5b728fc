import { isDoubtful } from '@cab/core/imports/addresses';
import { fieldNames, importKind, type ImportKind } from '@cab/core/imports/columns';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useUnloadGuard } from '../../forms/unload';
import { useParams } from '../../navigation/go';
import { useServices } from '../../store/hooks';
import { useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { AddressesStep } from './AddressesStep';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { Imported } from './Imported';
import { useImporting, type Importing } from './importing';
import { kinds } from './kinds';
import { PreviewStep } from './PreviewStep';
import { Progress, Steps } from './Progress';
import { Questions } from './Questions';
import { RejectedRows } from './RejectedRows';

const STEPS = ['File', 'Columns', 'Addresses', 'Preview'] as const;
type Step = (typeof STEPS)[number];

// A picker also lists a cloud drive's files, which may be out of reach.
const UNREADABLE =
  'That file couldn’t be opened. Save it on this device as CSV or Excel, and choose it again.';

export function ImportScreen(): ReactNode {
  const [params, setParams] = useParams<'Import'>();
  const [round, setRound] = useState(0);
  const kind = importKind.safeParse(params.kind).data ?? 'drivers';
  const start = (next: ImportKind): void => {
    setParams({ kind: next });
    setRound(round + 1);
  };
  return <ImportOf key={`${kind} ${round}`} kind={kind} onStart={start} />;
}

function useLeaveGuard({ corrections, chosen, progress, finished }: Importing): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const underWay = progress?.doing === 'importing';
  const atStake = !finished && (underWay || chosen.size > 0 || !!corrections.columns);
  useUnloadGuard(atStake);
  usePreventRemove(atStake, ({ data }) => {
    const body = underWay
      ? 'What is added so far stays. Import the file again to add the rest.'
      : 'Your choices of columns and addresses will be lost.';
    void confirm({ title: 'Leave this import?', body, action: 'Leave', cancel: 'Stay', danger: true }).then(
      (leave) => leave && navigation.dispatch(data.action),
    );
  });
}

/** Why the columns can't be left yet. It stands by the button, since its cause may have scrolled away. */
function obstacleOf({ preview, corrections }: Importing): string | undefined {
  const [missing] = preview?.missing ?? [];
  if (missing) return `Choose a column for “${fieldNames[missing]}” to continue.`;
  const unanswered = (['dateOrder', 'decimalMark'] as const).some(
    (question) => preview?.ambiguous[question] && !corrections[question],
  );
  return unanswered ? 'Answer the question at the top to continue.' : undefined;
}

function ImportOf({ kind, onStart }: { kind: ImportKind; onStart: (kind: ImportKind) => void }): ReactNode {
  const importing = useImporting(kind);
  const { file, preview, progress, problem } = importing;
  const { files } = useServices();
  const { desk } = useTheme();
  const format = useFormat();
  const toast = useToast();
  const [reached, setStep] = useState<Step>('Columns');
  useLeaveGuard(importing);

  const { label, noun } = kinds[kind];
  const heading = { title: `Import ${label.toLowerCase()}`, subtitle: file?.name, width: 'page' } as const;
  if (importing.finished && preview && file) {
    return (
      <Screen {...heading}>
        <Imported kind={kind} added={importing.added} onStart={onStart} />
        <RejectedRows preview={preview} fileName={file.name} />
      </Screen>
    );
  }

  async function pick(): Promise<void> {
    const picked = await files.pick().catch(() => toast(UNREADABLE, { tone: 'red' }));
    if (picked) await importing.open(picked);
  }
  async function leaveColumns(): Promise<void> {
    const addresses = await importing.lookUp();
    if (addresses) setStep(addresses.some(isDoubtful) ? 'Addresses' : 'Preview');
  }

  const step = preview ? reached : 'File';
  const obstacle = obstacleOf(importing);
  const fresh = preview?.counts.new ?? 0;
  const forward = {
    File: { label: file ? 'Choose another file' : 'Choose a file', icon: Upload, onPress: pick },
    Columns: importing.unread
      ? { label: 'Try again', onPress: () => importing.correct({}) }
      : { label: 'Continue', disabled: !!obstacle, onPress: leaveColumns },
    Addresses: { label: 'Continue', onPress: () => setStep('Preview') },
    Preview: {
      label: fresh ? `Import ${format.count(fresh, noun)}` : 'Nothing new to import',
      disabled: !fresh,
      onPress: importing.confirm,
    },
  }[step];
  const stepBack = (): void =>
    setStep(step === 'Preview' && importing.addresses.some(isDoubtful) ? 'Addresses' : 'Columns');
  const back =
    step === 'Columns' ? { label: 'Another file', onPress: pick } : { label: 'Previous', onPress: stepBack };

  return (
    <Screen
      {...heading}
      scroll={step === 'File' || step === 'Columns'}
      toolbar={
        <Steps steps={STEPS.filter((one) => kind === 'trips' || one !== 'Addresses')} current={step} />
      }
      footer={
        <>
          {problem && (
            <Banner
              tone="red"
              title={problem.detail}
              body={
                step === 'Preview'
                  ? `${format.count(importing.added, noun)} added so far. Trying again adds nothing twice.`
                  : undefined
              }
            />
          )}
          {!!progress?.total && (
            <Progress
              label={step === 'Preview' ? 'Importing' : 'Looking up addresses'}
              done={progress.done ?? 0}
              total={progress.total}
            />
          )}
          {!!obstacle && (
            <Text variant="small" tone="amber" align="right">
              {obstacle}
            </Text>
          )}
          <Row wrap justify="space-between">
            {step !== 'File' && <Button {...back} kind="outline" disabled={!!progress} />}
            <Button {...forward} busy={!!progress} grow={!desk} />
          </Row>
        </>
      }
    >
      {(step === 'File' || step === 'Columns') && <Questions importing={importing} />}
      {step === 'File' && <FileStep kind={kind} onKind={onStart} />}
      {step === 'Columns' && preview && <ColumnsStep kind={kind} preview={preview} importing={importing} />}
      {step === 'Addresses' && <AddressesStep importing={importing} />}
      {step === 'Preview' && preview && file && (
        <PreviewStep preview={preview} rows={importing.rows} fileName={file.name} />
      )}
    </Screen>
  );
}
