import { useFormContext, useWatch } from 'react-hook-form';

import type { SeasonFormInput } from '../../domain/household/householdFormSchemas';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfilesById } from '../../store/selectors/profileSelectors';
import { OptionalPassCard } from '../profiles/PassFields';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Section } from '../ui/Section';

/** One pass per profile, for the season form in the enclosing `FormProvider`. */
export function SeasonPassFields({ subtitle }: { subtitle?: string }) {
  const { t } = useTranslation();
  const profilesById = useAppSelector(selectProfilesById);
  const { control, getValues } = useFormContext<SeasonFormInput>();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  return (
    <Section title={t('seasons.passes')} subtitle={subtitle}>
      {getValues('passes').map(({ targetId }, index) => {
        const profile = profilesById.get(targetId);
        return (
          profile && (
            <OptionalPassCard
              key={targetId}
              index={index}
              seasonRange={{ startDate, endDate }}
              title={profile.name}
              leading={<ProfileAvatar profile={profile} />}
            />
          )
        );
      })}
    </Section>
  );
}
