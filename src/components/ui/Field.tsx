import type { ReactNode } from 'react';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Column, Row } from './Flex';

export interface FieldProps {
  label: string;
  children: ReactNode;
  isRequired?: boolean;
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as "203 / 5,000". */
  counter?: string;
}

/** A form control with its label above it and its error or hint below. */
export function Field({
  label,
  children,
  isRequired,
  error,
  hint,
  counter,
}: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="overline" color="textMuted">
            {label}
            {isRequired && (
              <AppText variant="overline" color="error">
                {' '}
                *
              </AppText>
            )}
          </AppText>
        </Column>
        {counter ? (
          <AppText variant="caption" color="textMuted">
            {counter}
          </AppText>
        ) : null}
      </Row>
      {children}
      {error ? (
        <AlertText variant="caption" color="error">
          {error}
        </AlertText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
