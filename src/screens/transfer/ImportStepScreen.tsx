import type { ReactNode } from 'react';

import { HelpButton } from '../../components/help/HelpButton';
import { Screen } from '../../components/ui/Screen';

interface ImportStepScreenProps {
  title: string;
  footer?: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

/** A step within the Data route. */
export function ImportStepScreen(props: ImportStepScreenProps) {
  return <Screen {...props} actions={<HelpButton topic="import" />} />;
}
