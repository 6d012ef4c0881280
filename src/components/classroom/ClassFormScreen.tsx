import type { ReactElement, ReactNode } from 'react';

import { Button, Column, ErrorNotice, Screen, Text } from '../ui';

interface ClassFormScreenProps {
  /** Also the label of the submit button. */
  title: string;
  heading: string;
  message: string;
  error: unknown;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The layout of the Create class and Join class forms. */
export function ClassFormScreen({
  title,
  heading,
  message,
  error,
  isSubmitting,
  onSubmit,
  children,
}: ClassFormScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      gap="md"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={title} isBusy={isSubmitting} onPress={onSubmit} />
        </>
      }
    >
      <Column gap="xxs">
        <Text role="heading" aria-level={2} variant="title">
          {heading}
        </Text>
        <Text color="textBody">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}
