import type { ReactNode } from 'react';
import { usePrivateImage } from '../api/use-private-image';
import { Column } from './layout';
import { Photo } from './photo';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII } from './tokens';

function getInitials(fullName: string): string {
  return fullName
    .split(/\s+/, 2)
    .map(([firstLetter]) => firstLetter)
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  fullName: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ fullName, photoUrl = null, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { data: uri } = usePrivateImage(photoUrl);
  const shape = { width: size, height: size, borderRadius: RADII.full };
  if (uri) return <Photo uri={uri} label={fullName} style={shape} />;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors.accentTint }]}
    >
      <Text variant={size > 48 ? 'heading' : 'secondaryStrong'} color="accent" allowFontScaling={false}>
        {getInitials(fullName)}
      </Text>
    </Column>
  );
}
