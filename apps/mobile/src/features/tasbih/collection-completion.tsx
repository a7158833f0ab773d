import type { CollectionId } from '@campus/domain';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { StateMessage } from '../../ui/state-message';
import { DEEP_COLORS } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { BeadRing } from './bead-ring';
import { SaveFailureNotice } from './save-failure-notice';
import { TasbihFrame } from './tasbih-frame';
import type { TasbihStore } from './tasbih-store';

interface CollectionCompletionProps {
  collectionId: CollectionId;
  store: TasbihStore;
  onUndo: () => void;
}

export function CollectionCompletion({ collectionId, store, onUndo }: CollectionCompletionProps): ReactNode {
  const { t } = useTranslation(['tasbih', 'dhikr', 'common']);
  useAnnouncement(t('completion.title'));
  return (
    <TasbihFrame
      title={t(`dhikr:collections.${collectionId}.title`)}
      actions={null}
      isScrollable
      footer={
        <>
          <SaveFailureNotice store={store} />
          <Button label={t('undo')} icon={Undo2} variant="plain" onPress={onUndo} />
          <Button label={t('common:done')} onPress={navigateBack} />
        </>
      }
    >
      <StateMessage
        graphic={
          <View>
            <BeadRing size={200} count={1} roundSize={1} />
            <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
              <Check size={72} color={DEEP_COLORS.text} />
            </Column>
          </View>
        }
        title={t('completion.title')}
        message={t('completion.message')}
      />
    </TasbihFrame>
  );
}
