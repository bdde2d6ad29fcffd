import { useNavigation } from '@react-navigation/native';

import { CredentialFields } from '../../components/account/CredentialFields';
import { HelpButton } from '../../components/help/HelpButton';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useAuthForm } from '../../hooks/account/useAuthForm';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { ConnectFirebase } from '../../services/firebase/FirebaseConnection';
import { selectAccountState } from '../../store/account/accountState';

const AUTH_MODES = ['signIn', 'signUp'] as const;

interface SignInViewProps {
  connectFirebase: ConnectFirebase;
  onSignedIn: () => void;
}

export function SignInView({ connectFirebase, onSignedIn }: SignInViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOutReason } = useAppSelector(selectAccountState);
  const { form, mode, changeMode, notice, submitForm, isSubmitting, resetPassword, isResetting } =
    useAuthForm(connectFirebase, onSignedIn);
  return (
    <Screen
      title={t('account.title')}
      actions={<HelpButton topic="sync" />}
      footer={
        <Column>
          {notice && <Banner {...notice} testID="account-notice" />}
          <Button
            label={t(`account.${mode}.action`)}
            onPress={submitForm}
            isLoading={isSubmitting}
            testID="account-submit"
          />
        </Column>
      }
    >
      {signOutReason ? (
        <Banner tone="warning" message={t(`account.signOutReason.${signOutReason}`)} />
      ) : (
        <Column>
          <Row>
            <IconTile name="cloud-done-outline" size={56} />
            <Column fill>
              <Text variant="heading" role="heading" aria-level={2}>
                {t('account.introTitle')}
              </Text>
            </Column>
          </Row>
          <Text color="textMuted">{t('account.introMessage')}</Text>
        </Column>
      )}
      <SegmentedControl
        label={t('account.title')}
        value={mode}
        onChange={changeMode}
        options={AUTH_MODES.map((value) => ({
          value,
          label: t(`account.${value}.action`),
          testID: `account-mode-${value}`,
        }))}
      />
      <Column gap="md">
        <CredentialFields form={form} mode={mode} onSubmit={submitForm} />
        {mode === 'signIn' ? (
          <Button
            variant="plain"
            isCompact
            label={t('account.forgotPassword')}
            onPress={resetPassword}
            isLoading={isResetting}
          />
        ) : (
          <Button
            variant="plain"
            isCompact
            icon="shield-checkmark-outline"
            label={t('account.privacyLink')}
            onPress={() => navigation.navigate('Privacy')}
          />
        )}
      </Column>
    </Screen>
  );
}
