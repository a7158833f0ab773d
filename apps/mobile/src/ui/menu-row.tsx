import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { useTheme } from './theme';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function LinkRow({ icon, href, ...props }: MenuRowProps & { href: string }): ReactNode {
  return <ListRow {...props} leading={<IconTile icon={icon} />} onPress={() => router.navigate(href)} />;
}

interface ActionRowProps extends MenuRowProps {
  isBusy: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, isBusy, isDestructive, onPress, ...props }: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      trailing={<View>{isBusy && <ActivityIndicator color={colors.accent} />}</View>}
      onPress={() => {
        if (!isBusy) onPress();
      }}
    />
  );
}
