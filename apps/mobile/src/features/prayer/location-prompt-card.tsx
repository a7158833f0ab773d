import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../runtime/runtime-context';
import { Button } from '../../ui/button';
import { DeepCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePendingAction } from '../../ui/use-pending-action';
import { useCampusPrayerSettings } from './prayer-queries';

export function LocationPromptCard(): ReactNode {
  const { t } = useTranslation(['prayer', 'common']);
  const user = useUser();
  const campus = useCampusPrayerSettings();
  const [isRetrying, retryDownload] = usePendingAction(campus.refetch);
  const campusReason = campus.error ? 'notDownloaded' : 'notSet';

  return (
    <DeepCard hue="worship">
      <Row gap={16} align="flex-start">
        <IconTile icon={Sunrise} />
        <Column flex={1} gap={4}>
          <Text variant="heading" role="heading">
            {t('noLocation.title')}
          </Text>
          <Text variant="secondary">{t(`noLocation.${user ? campusReason : 'guest'}`)}</Text>
        </Column>
      </Row>
      <Column gap={8}>
        <Button
          label={t('noLocation.action')}
          icon={MapPin}
          onPress={() => router.navigate('/worship/location')}
        />
        {campus.error && (
          <Button label={t('common:retry')} variant="secondary" isBusy={isRetrying} onPress={retryDownload} />
        )}
        {user?.isAdmin && !campus.error && (
          <Button
            label={t('admin.setLocation')}
            variant="secondary"
            onPress={() => router.navigate('/admin/prayer/location')}
          />
        )}
      </Column>
    </DeepCard>
  );
}
