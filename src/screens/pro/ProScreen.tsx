import { Screen } from '../../components/ui/Screen';

export function ProScreen() {
  return (
    <Screen title="Pro" testID="pro-screen">
      {null}
    </Screen>
  );
}
