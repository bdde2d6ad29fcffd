import type { Profile } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { ListRow } from '../ui/ListRow';
import { ProfileAvatar } from './ProfileAvatar';

interface ProfilePassRowProps {
  profile: Profile;
  seasonId: string | undefined;
  avatarSize?: number;
  isLocked?: boolean;
  onPress?: () => void;
  testID: string;
}

/** A profile with its ticket type and pass price in one season. */
export function ProfilePassRow({
  profile,
  seasonId,
  avatarSize,
  ...rowProps
}: ProfilePassRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const pass = useAppSelector((state) =>
    selectSeasonPasses(state, seasonId).find(({ profileId }) => profileId === profile.id),
  );
  return (
    <ListRow
      leading={<ProfileAvatar profile={profile} size={avatarSize} />}
      title={profile.name}
      subtitle={
        pass
          ? `${t(`common.ticketType.${pass.ticketType}`)} · ${formatAmount(pass.priceCents)}`
          : t('home.noPass')
      }
      {...rowProps}
    />
  );
}
