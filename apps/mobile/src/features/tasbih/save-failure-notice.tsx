import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TasbihStore } from './tasbih-store';

/** Renders nothing unless the last write of the taps failed. */
export function SaveFailureNotice({ store }: { store: TasbihStore }): ReactNode {
  const { t } = useTranslation(['tasbih', 'common']);
  const hasSaveFailed = useStore(store.state, (state) => state.hasSaveFailed);
  useAnnouncement(hasSaveFailed ? t('saveFailed') : null);
  if (!hasSaveFailed) return null;
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      message={t('saveFailed')}
      action={{ label: t('common:retry'), onPress: () => void store.saveNow() }}
    />
  );
}
