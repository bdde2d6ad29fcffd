import { getRepeatKey } from '../../domain/visits/visitHistory';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { isDeepEqual } from '../../hooks/visits/isDeepEqual';
import { selectRepeatOptions } from '../../store/visits/visitSelectors';
import { HorizontalScroller } from '../ui/Chip';
import { Section } from '../ui/Section';
import { RepeatVisitCard } from './RepeatVisitCard';

export function RepeatVisitSection() {
  const { t } = useTranslation();
  const options = useAppSelector(selectRepeatOptions, isDeepEqual);
  if (options.length === 0) return null;
  return (
    <Section title={t('visits.repeat.title')} subtitle={t('visits.repeat.subtitle')}>
      <HorizontalScroller>
        {options.map((option) => (
          <RepeatVisitCard key={getRepeatKey(option.visit)} {...option} />
        ))}
      </HorizontalScroller>
    </Section>
  );
}
