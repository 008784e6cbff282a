import { nanoid } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

const ConfirmContext = createContext<(options: ConfirmOptions) => void>(() => {
  throw new Error('useConfirm requires a ConfirmProvider');
});

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<{ id: string; options: ConfirmOptions }>();
  const confirm = useCallback(
    (options: ConfirmOptions) => setRequest({ id: nanoid(), options }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          key={request.id}
          {...request.options}
          // `onConfirm` may have opened another dialog, which stays.
          onClose={() => setRequest(current => (current === request ? undefined : current))}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a confirmation dialog. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
