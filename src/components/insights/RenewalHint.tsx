import { findPresaleReviewSeason } from '../../domain/insights/renewal';
import { useHintDismissal } from '../../hooks/insights/useHintDismissal';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RenewalLinkRow } from './RenewalLinkRow';

/** Offers the renewal check of the past season during October's presale. */
export function RenewalHint() {
  const { t } = useTranslation();
  const season = useAppSelector((state) =>
    findPresaleReviewSeason(selectSeasons(state), selectToday(state)),
  );
  const hasVisits = useAppSelector(
    (state) => season !== undefined && selectLedger(state, season.id).visitCount > 0,
  );
  const { isDismissed, dismissHint } = useHintDismissal('renewal', season?.id);
  if (!season || !hasVisits || isDismissed) return null;
  return (
    <Section
      title={t('insights.renewal.presale')}
      action={
        <IconButton icon="close" variant="plain" label={t('common.close')} onPress={dismissHint} />
      }
      testID="renewal-hint"
    >
      <ListGroup>
        <RenewalLinkRow seasonId={season.id} />
      </ListGroup>
    </Section>
  );
}
