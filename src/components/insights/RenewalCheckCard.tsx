import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProUnlocked } from '../../store/pro/proState';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { selectSeasonById } from '../../store/selectors/seasonSelectors';
import { ListGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RenewalLinkRow } from './RenewalLinkRow';
import { RenewalResults } from './RenewalResults';

/** The renewal check within the season review; renders nothing for a season without visits. */
export function RenewalCheckCard({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const proUnlocked = useAppSelector(selectProUnlocked);
  const season = useAppSelector((state) => selectSeasonById(state, seasonId));
  const hasVisits = useAppSelector((state) => selectLedger(state, seasonId).visitCount > 0);
  if (!season || !hasVisits) return null;
  return (
    <Section title={t('insights.renewal.question')}>
      {proUnlocked && <RenewalResults season={season} />}
      <ListGroup>
        <RenewalLinkRow
          seasonId={seasonId}
          subtitle={t(
            proUnlocked ? 'insights.renewal.destinationsHint' : 'insights.renewal.summary',
          )}
        />
      </ListGroup>
    </Section>
  );
}
