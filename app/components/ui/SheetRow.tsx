import { type ReactNode, useState } from 'react';

import { Icon } from './Icon';
import type { MenuItem } from './MenuSheet';
import { Row } from './Row';

interface Props extends Omit<MenuItem, 'onPress'> {
  readonly sheet: (close: () => void) => ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({ sheet, ...row }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} trailing={<Icon name="chevron-right" />} onPress={() => setIsOpen(true)} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
