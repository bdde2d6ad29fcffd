import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { FeedbackContext, type Feedback, type ToastRequest } from '../../hooks/useFeedback';
import { Dialog, type DialogProps } from './Dialog';
import { Toast } from './Toast';

interface OutletState {
  content: ReactNode;
  activeOutletId?: string;
  setOutletIds?: Dispatch<SetStateAction<string[]>>;
}

const OutletContext = createContext<OutletState>({ content: null });

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [dialogQueue, setDialogQueue] = useState<DialogProps[]>([]);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const dismissToast = useCallback(() => setToast(null), []);

  const feedback = useMemo((): Feedback => {
    const requestChoice: Feedback['requestChoice'] = (request) =>
      new Promise((resolve) => {
        const dialog: DialogProps = {
          ...request,
          onClose(optionIndex) {
            setDialogQueue((dialogs) => dialogs.filter((other) => other !== dialog));
            resolve(optionIndex === null ? null : (request.options[optionIndex]?.value ?? null));
          },
        };
        setDialogQueue((dialogs) => [...dialogs, dialog]);
      });
    return {
      showToast: setToast,
      requestChoice,
      requestConfirmation: async ({ confirmLabel, isDestructive, ...request }) =>
        (await requestChoice({
          ...request,
          options: [{ label: confirmLabel, value: true, isDestructive }],
        })) ?? false,
    };
  }, []);

  const content = (
    <>
      {toast && <Toast request={toast} onDismiss={dismissToast} />}
      {dialogQueue[0] && <Dialog {...dialogQueue[0]} />}
    </>
  );
  return (
    <FeedbackContext value={feedback}>
      <OutletContext value={{ content, activeOutletId: outletIds.at(-1), setOutletIds }}>
        {children}
      </OutletContext>
      {outletIds.length === 0 && content}
    </FeedbackContext>
  );
}

/** Renders toasts and dialogs inside the topmost modal, because nothing outside it can cover it. */
export function FeedbackOutlet() {
  const outletId = useId();
  const { content, activeOutletId, setOutletIds } = use(OutletContext);
  useEffect(() => {
    setOutletIds?.((ids) => [...ids, outletId]);
    return () => setOutletIds?.((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);
  return activeOutletId === outletId ? content : null;
}
