import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../runtime/runtime-context';
import { Photo, type PhotoProps } from '../../ui/photo';
import { PrivatePhoto } from '../../ui/private-photo';
import type { LocalCheckIn } from './check-in-repository';
import { getPendingPhotoPath } from './check-in-upload';

function PendingPhoto({ checkInId, ...props }: Omit<PhotoProps, 'uri'> & { checkInId: string }): ReactNode {
  const { documentFiles } = useUserScope();
  const { data: file } = useQuery({
    queryKey: ['pendingPhoto', checkInId],
    queryFn: () => documentFiles.findFile(getPendingPhotoPath(checkInId)),
  });
  return <Photo {...props} uri={file && file.uri} />;
}

interface CheckInPhotoProps extends Pick<PhotoProps, 'style' | 'fit'> {
  checkIn: LocalCheckIn;
  size: 'photo' | 'thumbnail';
}

export function CheckInPhoto({ checkIn, size, ...props }: CheckInPhotoProps): ReactNode {
  const { t } = useTranslation('attendance');
  if (checkIn.submissionJson) return <PendingPhoto {...props} checkInId={checkIn.id} label={t('photo')} />;
  return <PrivatePhoto {...props} path={`/checkins/${checkIn.id}/${size}`} label={t('photo')} />;
}
