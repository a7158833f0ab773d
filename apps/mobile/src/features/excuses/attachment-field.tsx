import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import type { DeviceFile } from '../../device/storage-services';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/form/field-frame';
import { Row } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { RADII } from '../../ui/tokens';
import { useErrorToast } from '../../ui/use-error-toast';

interface AttachmentFieldProps {
  image: DeviceFile | null;
  onChange: (image: DeviceFile | null) => void;
}

export function AttachmentField({ image, onChange }: AttachmentFieldProps): ReactNode {
  const { t } = useTranslation(['excuses', 'common']);
  const { filePicker } = useDevice();
  const showError = useErrorToast();
  return (
    <FieldFrame label={t('image')} hint={t('imageHint')}>
      {image ? (
        <Row gap={12}>
          <Photo
            uri={image.uri}
            label={t('image')}
            style={{ width: 96, height: 96, borderRadius: RADII.input }}
          />
          <Button label={t('common:remove')} variant="secondary" isCompact onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Button
          label={t('attach')}
          icon={ImagePlus}
          variant="secondary"
          onPress={() => void filePicker.pickPhoto().then(onChange, showError)}
        />
      )}
    </FieldFrame>
  );
}
