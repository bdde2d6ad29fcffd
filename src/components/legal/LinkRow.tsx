import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function LinkRow({ url, ...props }: { title: string; subtitle?: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...props}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => openUrl(url)}
    />
  );
}
