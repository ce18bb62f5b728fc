import { createContext, use, useCallback, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Question = {
  title: string;
  body?: string;
  /** The verb on the button that agrees. */
  action: string;
  cancel?: string;
  danger?: boolean;
};
type Asked = Question & { answer: (agreed: boolean) => void };
type Confirm = (question: Question) => Promise<boolean>;
type Outlets = { asked?: Asked; top?: string; add?: (id: string) => () => void };

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));
const OutletContext = createContext<Outlets>({});

export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Asked>();
  const [ids, setIds] = useState<string[]>([]);

  const confirm = useCallback<Confirm>(async (question) => {
    const agreed = await new Promise<boolean>((answer) => setAsked({ ...question, answer }));
    setAsked(undefined);
    return agreed;
  }, []);
  const add = useCallback((id: string) => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, []);
  const outlets = useMemo(() => ({ asked, top: ids.at(-1), add }), [asked, ids, add]);

  return (
    <ConfirmContext value={confirm}>
      <OutletContext value={outlets}>{children}</OutletContext>
      {asked && ids.length === 0 && <QuestionSheet {...asked} />}
    </ConfirmContext>
  );
}

/** The topmost dialog asks the question, so that it lies above that dialog on every system. */
export function ConfirmOutlet(): ReactNode {
  const { asked, top, add } = use(OutletContext);
  const id = useId();
  useEffect(() => add?.(id), [add, id]);
  return asked && top === id && <QuestionSheet {...asked} />;
}

function QuestionSheet({ title, body, action, cancel = 'Not now', danger, answer }: Asked): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button label={action} tone={danger ? 'red' : 'ink'} onPress={() => answer(true)} />
          <Button label={cancel} kind="outline" onPress={() => answer(false)} />
        </>
      }
    >
      {!!body && <Text>{body}</Text>}
    </Sheet>
  );
}
