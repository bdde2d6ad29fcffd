import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the title line. */
  action?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, subtitle, action, children, testID }: SectionProps) {
  return (
    <Column testID={testID}>
      <Row>
        <Column fill gap="none">
          <Text variant="subheading" role="heading" aria-level={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}
