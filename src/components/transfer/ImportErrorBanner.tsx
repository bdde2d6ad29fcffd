import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../ui/Banner';

export function ImportErrorBanner({ message }: { message: string | undefined }) {
  const { t } = useTranslation();
  if (message === undefined) return null;
  return (
    <Banner tone="danger" title={t('data.import.failed')} message={message} testID="import-error" />
  );
}
