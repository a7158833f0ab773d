import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from './screen';
import { IconEmblem, StateMessage } from './state-message';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <StateMessage
        graphic={<IconEmblem icon={Signpost} />}
        title={t('missingScreen.title')}
        message={t('missingScreen.message')}
        action={{ label: t('missingScreen.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
