import type { CrmEnvironment } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Flex';
import { RadioMark } from '../ui/RadioMark';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { CrmTypeFields } from './CrmTypeFields';

interface EnvironmentPickerProps {
  environments: CrmEnvironment[];
  selectedId: string;
  onSelect: (environment: CrmEnvironment) => void;
  onCancel: () => void;
}

export function EnvironmentPicker({
  environments,
  selectedId,
  onSelect,
  onCancel,
}: EnvironmentPickerProps): ReactNode {
  return (
    <CrmTypeFields>
      <Field label="Choose an environment">
        <Column role="radiogroup" aria-label="Environment">
          {environments.map(environment => (
            <Touchable
              key={environment.id}
              role="radio"
              aria-checked={environment.id === selectedId}
              onPress={() => onSelect(environment)}
              style={styles.row}
            >
              <Column isFlexible>
                <AppText variant="bodyMedium">{environment.name}</AppText>
                <AppText variant="detail" color="textMuted">
                  {environment.isProduction && 'Production · '}
                  {environment.instanceUrl.replace('https://', '')}
                </AppText>
              </Column>
              <RadioMark isSelected={environment.id === selectedId} />
            </Touchable>
          ))}
        </Column>
        <Row>
          <TextButton label="Use another account or CRM" onPress={onCancel} />
        </Row>
      </Field>
    </CrmTypeFields>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
