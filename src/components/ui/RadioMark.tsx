import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={26}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
}
