import { findOverLimitUseIds } from '../../domain/discounts/bonusUsage';
import { createDeleteChange } from '../../domain/recordChanges';
import type { BonusUse } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { commitChanges } from '../../store/records/recordThunks';
import { selectProfilesById } from '../../store/selectors/profileSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface BonusUseHistoryProps {
  uses: readonly BonusUse[];
  limit: number | undefined;
  isEditable: boolean;
}

export function BonusUseHistory({ uses, limit, isEditable }: BonusUseHistoryProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { formatAmount, formatDate } = useFormatters();
  const profilesById = useAppSelector(selectProfilesById);
  const deleteUse = useAsyncHandler(async (use: BonusUse) =>
    showUndoToast(
      t('discounts.use.removed'),
      await dispatch(commitChanges([createDeleteChange(use)])),
    ),
  );
  const overLimitIds = findOverLimitUseIds(uses, limit);
  return (
    <Section title={t('discounts.use.history')}>
      <Card>
        {uses.length === 0 && <Text color="textMuted">{t('discounts.use.historyEmpty')}</Text>}
        {uses.map((use) => {
          const profile = profilesById.get(use.profileId);
          const date = formatDate(use.date);
          return (
            profile && (
              <Row key={use.id} testID="discount-use-row">
                <ProfileAvatar profile={profile} />
                <Column fill gap="none">
                  <Text variant="bodyStrong">{profile.name}</Text>
                  <Text variant="caption" color="textMuted">
                    {date}
                  </Text>
                  {overLimitIds.has(use.id) && (
                    <Badge tone="warning" label={t('discounts.overLimit')} />
                  )}
                </Column>
                {use.amountCents !== undefined && (
                  <Text variant="bodyStrong">{formatAmount(use.amountCents)}</Text>
                )}
                {isEditable && (
                  <IconButton
                    icon="trash-outline"
                    variant="plain"
                    color="textMuted"
                    label={t('discounts.use.remove', { name: profile.name, date })}
                    onPress={() => deleteUse(use)}
                    testID="discount-use-remove"
                  />
                )}
              </Row>
            )
          );
        })}
      </Card>
    </Section>
  );
}
