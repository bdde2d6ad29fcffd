import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTranslation } from '../../hooks/useTranslation';
import { ImportStepScreen } from './ImportStepScreen';

interface ImportResultStepProps {
  title: string;
  message: string;
  secondaryAction?: ReactNode;
  onBack: () => void;
  children?: ReactNode;
}

export function ImportResultStep({
  title,
  message,
  secondaryAction,
  onBack,
  children,
}: ImportResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ImportStepScreen
      title={t('data.title')}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => navigation.navigate('Main', { screen: 'Home' }, { pop: true })}
            testID="import-done"
          />
          {secondaryAction}
        </>
      }
    >
      <View role="status" testID="import-result">
        <EmptyState icon="checkmark-circle" title={title} message={message} />
        {children}
      </View>
    </ImportStepScreen>
  );
}
