import { useState } from 'react';

import { UnusedEntryList } from '../../components/insights/UnusedEntryList';
import { HelpButton } from '../../components/help/HelpButton';
import { ProfileFilter } from '../../components/statistics/ProfileFilter';
import { Screen } from '../../components/ui/Screen';
import { listUnusedEntries } from '../../domain/insights/unusedEntries';
import type { Season } from '../../domain/records';
import { usePassHolderContext } from '../../hooks/insights/usePassHolderContext';
import { useRouteSeason } from '../../hooks/insights/useRouteSeason';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectToday } from '../../store/runtimeSlice';

function SeasonEntries({
  season,
  initialProfileId,
}: {
  season: Season;
  initialProfileId: string | undefined;
}) {
  const [selectedProfileId, setSelectedProfileId] = useState(initialProfileId);
  const today = useAppSelector(selectToday);
  const context = usePassHolderContext(season);
  const profile = context.profiles.find(({ id }) => id === selectedProfileId);
  return (
    <>
      <ProfileFilter
        profiles={context.profiles}
        profileId={profile?.id}
        onChange={setSelectedProfileId}
      />
      <UnusedEntryList
        entries={listUnusedEntries(profile ? { ...context, profiles: [profile] } : context, today)}
      />
    </>
  );
}

export function UnusedEntriesScreen({ route: { params } }: RootScreenProps<'UnusedEntries'>) {
  const { t } = useTranslation();
  const season = useRouteSeason(params?.seasonId);
  return (
    <Screen title={t('insights.entries.title')} actions={<HelpButton topic="limits" />}>
      {season?.status === 'active' ? (
        <SeasonEntries season={season} initialProfileId={params?.profileId} />
      ) : (
        <UnusedEntryList entries={[]} />
      )}
    </Screen>
  );
}
