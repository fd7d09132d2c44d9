import { without } from 'es-toolkit';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  acceptTypedAddresses,
  type RecipientInput,
} from '../../domain/activities/emailForm.schema';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppTextInput } from '../ui/AppTextInput';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { InputFrame } from '../ui/InputFrame';
import { RecipientChip } from './RecipientChip';
import { RecipientSuggestions } from './RecipientSuggestions';

interface RecipientFieldProps {
  input: RecipientInput;
  onChange: (input: RecipientInput) => void;
  /** Called in addition to `onChange` when a suggestion is chosen. */
  onChooseContact: (contactId: string) => void;
  error?: string;
  ref: Ref<TextInput>;
}

export function RecipientField({
  input,
  onChange,
  onChooseContact,
  error,
  ref,
}: RecipientFieldProps): ReactNode {
  const { addresses, text } = input;
  const [isFocused, setIsFocused] = useState(false);

  function changeText(newText: string): void {
    const newInput = { addresses, text: newText };
    const endsWithSeparator = /[\s,;>]$/.test(newText);
    onChange(endsWithSeparator ? acceptTypedAddresses(newInput) : newInput);
  }

  return (
    <Column gap="sm">
      <Field label="To" error={error}>
        <InputFrame isFocused={isFocused} hasError={Boolean(error)}>
          <Row gap="xs" style={styles.chips}>
            {addresses.map(address => (
              <RecipientChip
                key={address}
                address={address}
                onRemove={() =>
                  onChange({ addresses: without(addresses, address), text })
                }
              />
            ))}
            <AppTextInput
              ref={ref}
              aria-label="To"
              placeholder={addresses.length === 0 ? 'Name or email' : undefined}
              autoFocus={addresses.length === 0}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              submitBehavior="submit"
              value={text}
              onChangeText={changeText}
              onSubmitEditing={() => onChange(acceptTypedAddresses(input))}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onChange(acceptTypedAddresses(input));
              }}
              style={[styles.input, text !== '' && styles.filledInput]}
            />
          </Row>
        </InputFrame>
      </Field>
      <RecipientSuggestions
        input={input}
        onSelect={({ address, contact }) => {
          onChange({ addresses: [...addresses, address], text: '' });
          onChooseContact(contact.id);
        }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', padding: SPACING.sm },
  input: {
    flexGrow: 1,
    flexBasis: SPACING.lg,
    minHeight: SIZE.inlineButton,
    padding: SPACING.xs,
  },
  filledInput: { flexBasis: '60%' },
});
