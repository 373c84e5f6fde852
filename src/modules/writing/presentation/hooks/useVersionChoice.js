import { useState } from 'react';
import { useAction } from '@/shared/hooks/useAction';
import { revertTo } from '../../application/versions';

export function useVersionChoice(desk) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const reverting = useAction((n) => revertTo(desk, n), close);

  function open() {
    if (reverting.error) reverting.reset();
    setOpen(true);
  }

  return { isOpen, open, close, reverting };
}
