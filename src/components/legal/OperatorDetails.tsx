import { environment } from '../../config/environment';
import { useTranslation } from '../../hooks/useTranslation';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** Renders nothing in a build without operator configuration. */
export function OperatorDetails() {
  const { t } = useTranslation();
  const lines = [
    environment.operatorName,
    environment.operatorAddress,
    environment.operatorEmail,
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Section title={t('legal.operator')}>
      <Text color="textMuted" selectable>
        {lines.join('\n')}
      </Text>
    </Section>
  );
}
