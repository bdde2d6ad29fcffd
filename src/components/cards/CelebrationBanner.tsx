import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { markCelebrated } from '../../store/cards/celebration';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { Banner } from '../ui/Banner';
import { Confetti } from './Confetti';

export function CelebrationBanner({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const handleError = useErrorHandler();
  const passCount = useAppSelector((state) => selectSeasonPasses(state, seasonId).length);
  const [isAnimating, setIsAnimating] = useState(false);
  const [isDismissed, setIsDismissed] = useState(false);
  const stopAnimation = useCallback(() => setIsAnimating(false), []);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsAnimating(!isReduced));
  }, []);

  useEffect(() => {
    dispatch(markCelebrated(seasonId)).catch(handleError);
  }, [dispatch, handleError, seasonId]);

  function openCard() {
    setIsDismissed(true);
    navigation.navigate('SeasonCard', { seasonId });
  }

  if (isDismissed) return null;
  return (
    <View aria-live="polite">
      <Banner
        icon="trophy"
        title={t('cards.celebration.title', { count: passCount })}
        message={t('cards.celebration.message')}
        actions={[
          {
            label: t('cards.celebration.action'),
            onPress: openCard,
            testID: 'celebration-create-card',
          },
        ]}
        onDismiss={() => setIsDismissed(true)}
        testID="break-even-celebration"
      />
      {isAnimating && <Confetti onFinish={stopAnimation} />}
    </View>
  );
}
