import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RemainingCountList } from '../../components/destinations/RemainingCountList';
import { BonusActions } from '../../components/discounts/BonusActions';
import { BonusBadges } from '../../components/discounts/BonusBadges';
import { BonusUseHistory } from '../../components/discounts/BonusUseHistory';
import { BonusUseSheet } from '../../components/discounts/BonusUseSheet';
import { DiscountTile } from '../../components/discounts/DiscountTile';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { countRemainingUses } from '../../domain/discounts/bonusUsage';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectBonusUses, selectPartnerBonus } from '../../store/discounts/discountSelectors';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasonById } from '../../store/selectors/seasonSelectors';

export function DiscountDetailScreen({ route, navigation }: RootScreenProps<'DiscountDetail'>) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { bonusId } = route.params;
  const today = useAppSelector(selectToday);
  const bonus = useRetainedRecord(useAppSelector((state) => selectPartnerBonus(state, bonusId)));
  const season = useAppSelector((state) => selectSeasonById(state, bonus?.seasonId));
  const uses = useAppSelector((state) => bonus && selectBonusUses(state, bonus));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!bonus || !season || !uses) return <MissingRecordScreen kind="partnerBonus" />;

  const isEditable = season.status === 'active';
  const limit = bonus.limitPerSeason;
  return (
    <Screen
      title={bonus.title}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label={t('discounts.form.editTitle')}
            onPress={() => navigation.navigate('DiscountEdit', { bonusId })}
          />
        )
      }
      footer={
        isEditable &&
        season.startDate <= today && (
          <Button
            icon="checkmark"
            label={t('discounts.use.record')}
            onPress={() => setIsSheetOpen(true)}
            testID="discount-record-use"
          />
        )
      }
    >
      <Card>
        <Row wrap gap="md">
          <DiscountTile bonus={bonus} isLarge />
          <Column gap="xxs" style={styles.summary}>
            <Text variant="bodyStrong">{bonus.description[language] || bonus.title}</Text>
            <Text variant="caption" color="textMuted">
              {[bonus.town, t('common.season', { label: season.label })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
        </Row>
        <BonusBadges bonus={bonus} />
      </Card>
      {!isEditable && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={t('errors.rule.seasonClosed', { seasonLabel: season.label })}
        />
      )}
      {limit !== undefined && (
        <Section title={t('discounts.limitTitle')}>
          <RemainingCountList
            limit={limit}
            countRemaining={(profileId) => countRemainingUses(uses, profileId, limit)}
          />
        </Section>
      )}
      <BonusUseHistory uses={uses} limit={limit} isEditable={isEditable} />
      <BonusActions bonus={bonus} isEditable={isEditable} />
      {isSheetOpen && (
        <BonusUseSheet bonus={bonus} season={season} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexBasis: 170 } });
