import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, title, subtitle }: CardHeadingProps) {
  return (
    <Row>
      <IconTile name={icon} size={48} />
      <Column fill gap="none">
        <Text variant="subheading" role="heading" aria-level={2} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
