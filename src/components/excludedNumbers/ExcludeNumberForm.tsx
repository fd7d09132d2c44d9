import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { excludeTypedNumbers } from '../../usecases/calls/excludeTypedNumbers';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { TextField } from '../ui/TextField';

const MAX_TEXT_LENGTH = 200;

export function ExcludeNumberForm(): ReactNode {
  const dependencies = useDependencies();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useDiscardGuard(text !== '');
  const addNumber = useAction(async () => {
    await excludeTypedNumbers(dependencies, text);
    setText('');
  }, setError);
  return (
    <Column gap="md">
      <TextField
        label="Phone number"
        inputMode="tel"
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={newText => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => addNumber.run()}
        error={error}
      />
      <Button label="Add number" icon="add" onPress={addNumber.run} />
    </Column>
  );
}
