import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { useOpenSheet } from './useOpenSheet';

export function MenuButton(): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <Button
      kind="bare"
      icon="more"
      label="Menu"
      onPress={() => openSheet('menu')}
    />
  );
}
