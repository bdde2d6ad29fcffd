import { tipCatalog } from '../../data/tips';
import { getDailyTip } from '../../domain/tips/dailyTip';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function DailyTipCard() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const tip = getDailyTip(tipCatalog, useAppSelector(selectToday));
  return (
    <Card>
      <Row align="flex-start">
        <IconTile name="bulb" size={44} />
        <Column fill gap="xxs">
          <Text variant="captionStrong" color="primaryText" role="heading" aria-level={2}>
            {t('notifications.tip')}
          </Text>
          <Text testID="home-tip">{tip[language]}</Text>
        </Column>
      </Row>
    </Card>
  );
}
