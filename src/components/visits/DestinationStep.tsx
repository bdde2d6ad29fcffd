import { useTranslation } from 'react-i18next';

import { DestinationPicker } from '../destinations/DestinationPicker';
import { Screen } from '../ui/Screen';

interface DestinationStepProps {
  onSelect: (destinationId: string) => void;
  onBack?: () => void;
}

export function DestinationStep({ onSelect, onBack }: DestinationStepProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('visits.form.pickDestination')} isScrollable={false} onBack={onBack}>
      <DestinationPicker onSelect={onSelect} />
    </Screen>
  );
}
