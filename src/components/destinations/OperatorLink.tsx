import type { ProductOption } from '../../domain/productOptions';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';

/** Links to the source of the first catalog fare in `options`; renders nothing without one. */
export function OperatorLink({ options }: { options: readonly ProductOption[] }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const sourceUrl = options
    .flatMap((option) => Object.values(option.faresByTicketType))
    .find((fare) => fare.sourceUrl)?.sourceUrl;
  if (!sourceUrl) return null;
  return (
    <Button
      role="link"
      variant="plain"
      isCompact
      icon="open-outline"
      label={t('destinations.fare.checkPrices')}
      onPress={() => openUrl(sourceUrl)}
    />
  );
}
