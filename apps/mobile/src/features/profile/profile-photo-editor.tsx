import type { User } from '@campus/domain';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXTENDED_TIMEOUT_MS, type HttpRequest } from '../../api/http-transport';
import { useDevice } from '../../device/device-context';
import type { DeviceFile } from '../../device/storage-services';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { useErrorToast } from '../../ui/use-error-toast';
import { useUserMutation } from '../auth/current-user-queries';

function createPhotoRequest(photo: DeviceFile | null): HttpRequest {
  if (!photo) return { method: 'DELETE', path: '/me/photo' };
  const form = new FormData();
  form.append('photo', photo.blob, photo.name);
  return { method: 'PUT', path: '/me/photo', createForm: () => form, timeoutMs: EXTENDED_TIMEOUT_MS };
}

export function ProfilePhotoEditor({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { filePicker } = useDevice();
  const showError = useErrorToast();
  const {
    mutate: setPhoto,
    variables: lastPhoto = null,
    isPending,
    error,
  } = useUserMutation(createPhotoRequest);

  function choosePhoto(): void {
    filePicker.pickPhoto().then((photo) => photo && setPhoto(photo), showError);
  }

  return (
    <>
      <Column gap={12} align="center">
        <Avatar fullName={user.fullName} photoUrl={user.photoUrl} size={96} />
        <Row gap={8} justify="center" isWrapping>
          <Button
            label={t('choosePhoto')}
            icon={ImagePlus}
            variant="secondary"
            isCompact
            isBusy={isPending}
            onPress={choosePhoto}
          />
          {user.photoUrl !== null && (
            <Button
              label={t('common:remove')}
              variant="plain"
              isCompact
              isDisabled={isPending}
              onPress={() => setPhoto(null)}
            />
          )}
        </Row>
      </Column>
      <ErrorNotice error={error} action={{ label: t('common:retry'), onPress: () => setPhoto(lastPhoto) }} />
    </>
  );
}
