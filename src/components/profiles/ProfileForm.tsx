import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';

import { profileFormSchema } from '../../domain/household/householdFormSchemas';
import type { Profile } from '../../domain/records';
import { useProfileFormDefaults } from '../../hooks/profiles/useProfileFormDefaults';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { saveProfile } from '../../store/profiles/profileThunks';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ColorField } from './ColorField';
import { OptionalPassCard } from './PassFields';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfileOperationRows } from './ProfileOperationRows';
import { TicketTypeField } from './TicketTypeField';

/** Edits `profile` and its passes in the open seasons. Without `profile`, creates one. */
export function ProfileForm({ profile }: { profile?: Profile }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLocked, runWithPro } = useProGate();
  const seasons = useAppSelector(selectSeasons);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: useProfileFormDefaults(profile),
    mode: 'onChange',
  });
  const { control } = form;
  const [name, passes] = useWatch({ control, name: ['name', 'passes'] });
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { value: ticketType, onChange: setTicketType } = useController({
    control,
    name: 'ticketType',
  }).field;
  const { submitForm, isSubmitting, closeForm } = useFormSubmission(form, {
    saveValues: (values) => dispatch(saveProfile(values, profile?.id)),
    successMessage: t('profiles.saved'),
  });

  return (
    <Screen
      title={t(profile ? 'profiles.edit' : 'profiles.add')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          isLocked={!profile && isLocked}
          onPress={profile ? submitForm : () => runWithPro(submitForm)}
          testID="profile-save"
        />
      }
    >
      <Column align="center">
        <ProfileAvatar profile={{ name: name.trim(), color }} size={64} />
      </Column>
      <FormTextField
        control={control}
        name="name"
        label={t('profiles.name')}
        autoCapitalize="words"
        autoCorrect={false}
        testID="profile-name"
      />
      <ColorField value={color} onChange={setColor} />
      <FormProvider {...form}>
        {passes.map(({ targetId }, index) => {
          const season = seasons.find(({ id }) => id === targetId);
          return (
            season && (
              <OptionalPassCard
                key={targetId}
                index={index}
                seasonRange={season}
                title={t('common.season', { label: season.label })}
                leading={<IconTile name="ticket-outline" />}
              />
            )
          );
        })}
      </FormProvider>
      {!passes.some(({ hasPass }) => hasPass) && (
        <TicketTypeField value={ticketType} onChange={setTicketType} />
      )}
      {profile && <ProfileOperationRows profile={profile} onComplete={closeForm} />}
    </Screen>
  );
}
