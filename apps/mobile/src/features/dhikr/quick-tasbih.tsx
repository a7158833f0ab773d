import { getBundledDhikr, type DhikrCounts, type RecitationId } from '@campus/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { ArabicText } from '../../ui/arabic-text';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { openTasbih } from '../tasbih/open-tasbih';

const QUICK_DHIKR_IDS: RecitationId[] = ['subhanallah', 'alhamdulillah', 'allahu-akbar'];

export function QuickTasbih({ counts }: { counts: DhikrCounts }): ReactNode {
  const { t } = useTranslation('dhikr');
  const language = useLanguage();
  const dhikrList = QUICK_DHIKR_IDS.map((id) => getBundledDhikr(id, language));
  return (
    <Row gap={8} align="stretch">
      {dhikrList.map(({ id, title, arabic }) => (
        <Touchable
          key={id}
          accessibilityHint={t('opensTasbih')}
          onPress={() => openTasbih(id)}
          style={{ flex: 1 }}
        >
          <Card color="accentTint" gap={0} style={{ flexGrow: 1, paddingHorizontal: 4, paddingTop: 4 }}>
            <ArabicText fontSize={20}>{arabic}</ArabicText>
            <Text variant="captionStrong" color="accent" align="center">
              {title}
            </Text>
            <Text variant="caption" align="center">
              {t('overview.countToday', { value: counts[id] ?? 0 })}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}
