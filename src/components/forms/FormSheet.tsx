import type { ComponentProps } from 'react';

import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { Sheet } from '../ui/Sheet';

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  ...props
}: ComponentProps<typeof Sheet> & { isDirty: boolean }) {
  const confirmDiscard = useDiscardConfirmation();
  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return <Sheet {...props} onClose={() => void requestClose()} />;
}
