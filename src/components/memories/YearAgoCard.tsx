import type { Memory } from '../../domain/memories/memories';
import { useAppSelector } from '../../hooks/storeHooks';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import { selectYearAgoMemory } from '../../store/memories/memorySelectors';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { MemoryTile } from './MemoryTile';

function YearAgoSection({ memory }: { memory: Memory }) {
  const { t } = useTranslation();
  if (!usePhotoUri(memory.photoId)) return null;
  return (
    <Section title={t('memories.yearAgo')}>
      <Row>
        <MemoryTile isWide memory={memory} testID="home-year-ago" />
      </Row>
    </Section>
  );
}

/** Shows a photo from this week one year ago, if this device has one. */
export function YearAgoCard() {
  const memory = useAppSelector(selectYearAgoMemory);
  return memory ? <YearAgoSection memory={memory} /> : null;
}
