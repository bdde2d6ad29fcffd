import { useTranslation } from '../../hooks/useTranslation';
import { DestinationPicker } from '../destinations/DestinationPicker';
import { Screen } from '../ui/Screen';

export function DestinationStep({ onSelect }: { onSelect: (destinationId: string) => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('visits.form.pickDestination')} isScrollable={false}>
      <DestinationPicker onSelect={onSelect} />
    </Screen>
  );
}
