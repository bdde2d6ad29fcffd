import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { CallableError } from '../../domain/server/CallableError';
import { useLocalDataRemoval } from '../../hooks/account/useLocalDataRemoval';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteAccount, type LocalDataChoice } from '../../store/account/accountThunks';
import { endSession } from '../../store/account/sessionThunks';
import type { SyncSession } from '../../store/sync/syncSession';
import { Banner } from '../ui/Banner';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountActions({ email, session }: { email: string; session: SyncSession }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { requestChoice, showToast } = useFeedback();
  const { getUnsyncedWarning, removeLocalData } = useLocalDataRemoval();
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  const requestDataChoice = (action: 'signOut' | 'deletion', warning?: string) =>
    requestChoice<LocalDataChoice>({
      title: t(`account.${action}.title`),
      message: [t(`account.${action}.message`), warning].filter(Boolean).join('\n\n'),
      options: [
        { label: t(`account.${action}.keep`), value: 'keep', isDestructive: action === 'deletion' },
        { label: t(`account.${action}.remove`), value: 'remove', isDestructive: true },
      ],
    });
  const applyDataChoice = (choice: LocalDataChoice) =>
    choice === 'remove' ? removeLocalData() : dispatch(endSession());

  const confirmSignOut = useAsyncHandler(async () => {
    const choice = await requestDataChoice('signOut', getUnsyncedWarning());
    if (!choice) return;
    await applyDataChoice(choice);
    showToast({ message: t('account.signOut.success') });
  });

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    setHasDeletionFailed(false);
    const choice = await requestDataChoice('deletion');
    if (!choice) return;
    try {
      await dispatch(deleteAccount(session));
    } catch (error) {
      if (error instanceof CallableError) return setHasDeletionFailed(true);
      throw error;
    }
    await applyDataChoice(choice);
    showToast({ message: t('account.deletion.success') });
  });

  return (
    <>
      <Section title={t('account.sectionTitle')} subtitle={t('account.sectionHint')}>
        <ListGroup>
          <ListRow icon="mail-outline" title={t('account.email')} subtitle={email} />
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut.action')}
            onPress={isDeleting ? undefined : confirmSignOut}
            testID="account-sign-out"
          />
        </ListGroup>
      </Section>
      {hasDeletionFailed && <Banner tone="danger" message={t('account.deletion.failure')} />}
      <ListGroup>
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('account.deletion.action')}
          trailing={
            isDeleting ? <ActivityIndicator color={colors.textMuted} aria-hidden /> : undefined
          }
          onPress={confirmDeletion}
          testID="account-delete"
        />
      </ListGroup>
    </>
  );
}
