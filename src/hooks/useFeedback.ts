import { createContext, use } from 'react';

export interface ToastRequest {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  options: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface ConfirmationRequest extends Omit<DialogRequest<never>, 'options'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (request: ToastRequest) => void;
  /** Resolves with the value of the chosen option, or with null when the user cancels. */
  requestChoice: <const Value>(request: DialogRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider');
  return feedback;
}
