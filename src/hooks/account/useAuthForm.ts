import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type AuthMode,
  type Credentials,
  credentialSchemas,
} from '../../domain/account/credentialSchemas';
import { requestPasswordReset } from '../../services/firebase/authentication';
import { AuthenticationError } from '../../services/firebase/AuthenticationError';
import type { ConnectFirebase } from '../../services/firebase/FirebaseConnection';
import { signIn } from '../../store/account/accountThunks';
import { useAppDispatch } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

export function useAuthForm(connectFirebase: ConnectFirebase, onSignedIn: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useFormatters();
  const { requestChoice, showToast } = useFeedback();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [notice, setNotice] = useState<{ tone: 'danger' | 'success'; message: string }>();
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialSchemas[mode]),
    defaultValues: { email: '', password: '' },
  });

  function showAuthenticationError(error: unknown): void {
    if (!(error instanceof AuthenticationError)) throw error;
    setNotice({ tone: 'danger', message: t(`account.authError.${error.reason}`) });
  }

  async function submitCredentials(credentials: Credentials): Promise<void> {
    const requestDataChoice = () =>
      requestChoice({
        title: t('account.foreignData.title'),
        message: t('account.foreignData.message', { email: credentials.email }),
        options: [
          { label: t('account.foreignData.keep'), value: 'keep' },
          { label: t('account.foreignData.remove'), value: 'remove', isDestructive: true },
        ],
      });
    if (!(await dispatch(signIn(connectFirebase(), { mode, credentials, requestDataChoice }))))
      return;
    showToast({ message: t(`account.${mode}.success`) });
    onSignedIn();
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    setNotice(undefined);
    return form.handleSubmit(submitCredentials)().catch(showAuthenticationError);
  });

  const [resetPassword, isResetting] = useAsyncAction(async () => {
    setNotice(undefined);
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await requestPasswordReset(connectFirebase(), email, language).then(
      () => setNotice({ tone: 'success', message: t('account.resetSent', { email }) }),
      showAuthenticationError,
    );
  });

  function changeMode(nextMode: AuthMode): void {
    setMode(nextMode);
    setNotice(undefined);
    form.clearErrors();
  }

  return { form, mode, changeMode, notice, submitForm, isSubmitting, resetPassword, isResetting };
}
