import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { HelpButton } from '../../components/help/HelpButton';
import { Screen } from '../../components/ui/Screen';

interface ImportStepScreenProps {
  title: string;
  footer?: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** A step within the Data route. The header's and Android's back buttons both call `onBack`. */
export function ImportStepScreen(props: ImportStepScreenProps) {
  const { onBack } = props;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return <Screen {...props} actions={<HelpButton topic="import" />} />;
}
