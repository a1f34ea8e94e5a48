import type { ReactNode } from 'react';
import { Icon } from './Icon';

/** The picture of a checkbox; the row around it has the role and the press handler. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      color={isChecked ? 'brand' : 'outline'}
      size={26}
    />
  );
}
