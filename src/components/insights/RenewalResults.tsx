import { useState } from 'react';

import type { Season } from '../../domain/records';
import { useRenewalCheck } from '../../hooks/insights/useRenewalCheck';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { FigureTile } from '../statistics/FigureTile';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { RenewalPassSheet } from './RenewalPassSheet';
import { RenewalVerdict } from './RenewalVerdict';

/** The household's result, then each profile's with its editable pass. */
export function RenewalResults({ season }: { season: Season }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { household, profiles } = useRenewalCheck(season);
  const [editedProfileId, setEditedProfileId] = useState<string>();
  const editedRenewal = profiles.find(({ profile }) => profile.id === editedProfileId);
  const isHousehold = profiles.length > 1;
  const hasPrice = household.priceCents > 0;
  return (
    <Card>
      <Column gap="none">
        <Text variant="captionStrong" color="textMuted">
          {t('insights.renewal.nextPass', { count: profiles.length })}
        </Text>
        {hasPrice ? (
          <RenewalVerdict result={household} variant="figure" testID="renewal-household" />
        ) : (
          <Text variant="subheading">{t('insights.renewal.priceMissing')}</Text>
        )}
      </Column>
      <Row wrap gap="xs" align="stretch">
        <FigureTile
          label={t('insights.renewal.value')}
          valueText={formatAmount(household.valueCents)}
          explanation={t('insights.renewal.valueExplanation', { season: season.label })}
        />
        <FigureTile
          label={t('insights.renewal.price')}
          valueText={formatAmount(household.priceCents)}
          explanation={t('insights.renewal.priceExplanation')}
        />
      </Row>
      {profiles.map((renewal) => (
        <Row key={renewal.profile.id} testID="renewal-profile">
          <ProfileAvatar profile={renewal.profile} />
          <Column fill gap="none">
            <Text variant="bodyStrong">{`${renewal.profile.name} · ${t(`common.ticketType.${renewal.ticketType}`)}`}</Text>
            {isHousehold && hasPrice && <RenewalVerdict result={renewal} variant="captionStrong" />}
            <Text variant="footnote" color="textMuted">
              {t(
                renewal.isRepriced ? 'insights.renewal.repricedDetail' : 'insights.renewal.detail',
                {
                  value: formatAmount(renewal.valueCents),
                  price: formatAmount(renewal.priceCents),
                },
              )}
            </Text>
          </Column>
          <IconButton
            icon="create-outline"
            label={t('insights.renewal.edit', { name: renewal.profile.name })}
            onPress={() => setEditedProfileId(renewal.profile.id)}
          />
        </Row>
      ))}
      {isHousehold && (
        <Text variant="footnote" color="textMuted">
          {t('insights.renewal.familyNote')}
        </Text>
      )}
      {editedRenewal && (
        <RenewalPassSheet
          season={season}
          renewal={editedRenewal}
          onClose={() => setEditedProfileId(undefined)}
        />
      )}
    </Card>
  );
}
