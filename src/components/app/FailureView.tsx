import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { createStyleHook } from '../../hooks/createStyleHook';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../ui/EmptyState';
import { AppearanceProvider } from './AppearanceProvider';

interface FailureViewProps {
  cause: 'readFailure' | 'newerSchema' | 'crash';
  onRetry: () => void;
}

function FailureContent({ cause, onRetry }: FailureViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={cause === 'newerSchema' ? 'arrow-up-circle-outline' : 'alert-circle-outline'}
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** A full-screen error that renders without the store. */
export function FailureView(props: FailureViewProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppearanceProvider>
      <FailureContent {...props} />
    </AppearanceProvider>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
