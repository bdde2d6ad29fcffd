import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const EXAMPLE_ROLES = ['date', 'destination', 'profile', 'amount'] as const;

export function CsvExample() {
  const { t } = useTranslation();
  return (
    <Section title={t('data.example.title')} subtitle={t('data.example.hint')}>
      <Card>
        <Row wrap gap="xs" justify="space-between">
          {EXAMPLE_ROLES.map((role) => (
            <Column key={role} accessible gap="xxs">
              <Text variant="footnoteStrong" color="primaryText">
                {t(`data.csv.roles.${role}`)}
              </Text>
              <Text variant="caption">{t(`data.example.${role}`)}</Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
