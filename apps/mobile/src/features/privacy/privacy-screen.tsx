import { privacySettingsSchema } from '@campus/domain';
import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/runtime-context';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const TOPICS = [
  { name: 'account', icon: UserRound },
  { name: 'attendance', icon: MapPinCheck },
  { name: 'personal', icon: Lock },
  { name: 'sensors', icon: Camera },
  { name: 'usage', icon: ChartColumn },
  { name: 'retention', icon: Hourglass },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const { publicApi } = useRuntime();
  const { data: settings } = useQuery({
    queryKey: ['privacySettings'],
    queryFn: () => publicApi.requestJson({ path: '/privacy' }, privacySettingsSchema),
  });
  const photoRetentionDays = settings?.photoRetentionDays ?? null;
  return (
    <Screen title={t('title')}>
      <Text color="textSecondary">{t('intro')}</Text>
      <Card gap={20}>
        {TOPICS.map(({ name, icon }) => (
          <Row key={name} gap={12} align="flex-start">
            <IconTile icon={icon} />
            <Column flex={1} gap={4}>
              <Text variant="bodyStrong" role="heading">
                {t(`${name}.title`)}
              </Text>
              <Text variant="secondary">{t(`${name}.text`)}</Text>
              {name === 'retention' && photoRetentionDays !== null && (
                <Text variant="secondary">{t('retention.photos', { count: photoRetentionDays })}</Text>
              )}
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
