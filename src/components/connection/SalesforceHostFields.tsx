import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { salesforceHostFormSchema } from '../../domain/connection/salesforceHostForm.schema';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormTextField } from '../ui/FormTextField';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CrmTypeFields } from './CrmTypeFields';

const HOST_KIND_OPTIONS = [
  { value: 'production', label: 'Production' },
  { value: 'sandbox', label: 'Sandbox' },
  { value: 'custom', label: 'Custom domain' },
] as const;

export type HostFormControl = Control<
  z.input<typeof salesforceHostFormSchema>,
  unknown,
  z.output<typeof salesforceHostFormSchema>
>;

export function SalesforceHostFields({
  control,
}: {
  control: HostFormControl;
}): ReactNode {
  const styles = useStyles();
  const { field: hostKind, formState } = useController({
    control,
    name: 'hostKind',
  });
  const [isExpanded, setIsExpanded] = useState(formState.isDirty);

  if (!isExpanded) {
    return (
      <Touchable onPress={() => setIsExpanded(true)} style={styles.link}>
        <AppText
          variant="detailMedium"
          color="primary"
          style={styles.linkLabel}
        >
          Sandbox or custom domain
        </AppText>
        <Icon name="chevron-forward" size={16} color="primary" />
      </Touchable>
    );
  }
  return (
    <CrmTypeFields>
      <ChoiceChips
        options={HOST_KIND_OPTIONS}
        columnCount={2}
        selectedValue={hostKind.value}
        onSelect={hostKind.onChange}
      />
      {hostKind.value === 'custom' && (
        <FormTextField
          control={control}
          name="loginHost"
          label="Salesforce address"
          placeholder="company.my.salesforce.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </CrmTypeFields>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACING.lg + SPACING.xxl + SPACING.md,
    paddingRight: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  linkLabel: { flex: 1, paddingVertical: SPACING.sm },
}));
