import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { Drawing, type DrawingName } from './Drawing';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

type EmptyProps = { title: string; body?: string; drawing?: DrawingName; children?: ReactNode };

/** Says what to do next. Its children are the buttons that do it. */
export function EmptyState({ title, body, drawing = 'docket', children }: EmptyProps): ReactNode {
  return (
    <Stack align="center" style={{ paddingHorizontal: 16, paddingVertical: 28 }}>
      <Drawing name={drawing} />
      <Stack gap={4} style={{ maxWidth: 340, width: '100%' }}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!body && (
          <Text tone="faint" align="center">
            {body}
          </Text>
        )}
      </Stack>
      {!!children && (
        <Row wrap justify="center" style={{ maxWidth: '100%' }}>
          {children}
        </Row>
      )}
    </Stack>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useTheme().colors.faint} style={{ padding: 32 }} />;
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactNode {
  return (
    <EmptyState drawing="unplugged" title="This didn’t load" body={message}>
      <Button label="Try again" kind="outline" onPress={onRetry} />
    </EmptyState>
  );
}

type LoadedProps<T> = {
  read: { data: T | undefined; error?: { message: string; status?: number }; refetch: () => unknown };
  children: (data: T) => ReactNode;
};

/** Shows what was read, or that it is on its way, or why it isn't. */
export function Loaded<T>({ read, children }: LoadedProps<T>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  if (read.error?.status === 404)
    return (
      <EmptyState
        drawing="search"
        title={read.error.message}
        body="It may have been deleted. Go back to the list."
      />
    );
  return read.error ? <ErrorState message={read.error.message} onRetry={read.refetch} /> : <Loading />;
}
