import { rejectionSchema, type StaffCheckIn } from '@campus/domain';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form/form-containers';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { MutationButton } from '../../ui/mutation-button';
import { Notice } from '../../ui/notice';
import { PrivatePhoto } from '../../ui/private-photo';
import { Sheet } from '../../ui/sheet';
import { RADII } from '../../ui/tokens';
import { CheckInFacts } from '../attendance/check-in-facts';
import { DecisionLog } from './decision-log';
import { useRejectCheckIn, useUndoRejection } from './review-queries';

interface ReviewSheetProps {
  checkIn: StaffCheckIn;
  onClose: () => void;
}

function RejectionSheet({
  checkIn,
  onClose,
  onRejected,
}: ReviewSheetProps & { onRejected: () => void }): ReactNode {
  const { t } = useTranslation('reviews');
  const form = useSchemaForm({ schema: rejectionSchema, defaultValues: { reason: '' } });
  return (
    <FormSheet
      title={t('rejection.title')}
      subtitle={checkIn.fullName}
      form={form}
      mutation={useRejectCheckIn(checkIn.id)}
      submitLabel={t('rejection.title')}
      submitVariant="destructive"
      successMessage={t('rejection.done')}
      onSaved={onRejected}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('rejection.reason')}
        hint={t('rejection.reasonHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function ReviewSheet({ checkIn, onClose }: ReviewSheetProps): ReactNode {
  const { t } = useTranslation(['reviews', 'attendance']);
  const { formatDateTime } = useFormatters();
  const [isRejecting, setIsRejecting] = useState(false);
  const undoing = useUndoRejection(checkIn.id);
  return (
    <Sheet
      title={checkIn.fullName}
      subtitle={checkIn.studentNumber}
      onClose={onClose}
      footer={
        checkIn.status === 'rejected' ? (
          <MutationButton
            label={t('rejection.undo')}
            variant="secondary"
            mutation={undoing}
            successMessage={t('rejection.undone')}
            onSuccess={onClose}
          />
        ) : (
          <Button
            label={t('rejection.action')}
            icon={X}
            variant="destructive"
            onPress={() => setIsRejecting(true)}
          />
        )
      }
    >
      {checkIn.rejectReason !== null && (
        <Notice
          icon={X}
          tone="danger"
          title={t('attendance:status.rejected')}
          message={checkIn.rejectReason}
        />
      )}
      {checkIn.flags.map((flag) => (
        <Notice
          key={flag}
          icon={Flag}
          tone="warning"
          title={t(`flags.${flag}.label`)}
          message={t(`flags.${flag}.explanation`, { receivedAt: formatDateTime(checkIn.receivedAt) })}
        />
      ))}
      <PrivatePhoto
        path={`/checkins/${checkIn.id}/photo`}
        label={t('photoOf', { name: checkIn.fullName })}
        fit="contain"
        style={{ aspectRatio: 3 / 4, borderRadius: RADII.card }}
      />
      <CheckInFacts checkIn={checkIn} />
      <DecisionLog decisions={checkIn.decisions} />
      {/* Nested, because iOS cannot present a modal while a sibling modal is open or closing. */}
      {isRejecting && (
        <RejectionSheet checkIn={checkIn} onClose={() => setIsRejecting(false)} onRejected={onClose} />
      )}
    </Sheet>
  );
}
