import type { User } from '@campus/domain';
import { router } from 'expo-router';
import Presentation from 'lucide-react-native/icons/presentation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

export function StaffEntryButton({ user: { isAdmin, isLecturer } }: { user: User }): ReactNode {
  const { t } = useTranslation('admin');
  if (!isAdmin && !isLecturer) return null;
  return (
    <Button
      label={t(isAdmin ? 'title' : 'lecturerTitle')}
      icon={isAdmin ? ShieldCheck : Presentation}
      variant="secondary"
      isCompact
      onPress={() => router.navigate('/admin')}
    />
  );
}
