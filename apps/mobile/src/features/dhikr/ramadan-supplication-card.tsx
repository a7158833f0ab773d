import { getBundledDhikr } from '@campus/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openTasbih } from '../tasbih/open-tasbih';
import { DhikrText } from './dhikr-text';

const SUPPLICATION_IDS = { iftar: 'iftar', laylatAlQadr: 'laylat-al-qadr' } as const;
const COMPACT_ARABIC_SCALE = 0.8;

export function RamadanSupplicationCard({
  occasion,
}: {
  occasion: keyof typeof SUPPLICATION_IDS;
}): ReactNode {
  const { t } = useTranslation('dhikr');
  const { colors } = useTheme();
  const dhikr = getBundledDhikr(SUPPLICATION_IDS[occasion], useLanguage());
  return (
    <Touchable accessibilityHint={t('opensTasbih')} onPress={() => openTasbih(dhikr.id)}>
      <Card gap={4}>
        <Row gap={8}>
          <MoonStar size={20} color={colors.accent} />
          <Text variant="bodyStrong" style={{ flex: 1 }}>
            {dhikr.title}
          </Text>
          <ChevronRight size={20} color={colors.controlBorder} />
        </Row>
        <DhikrText dhikr={dhikr} arabicScale={COMPACT_ARABIC_SCALE} />
      </Card>
    </Touchable>
  );
}
