import { getWindowPhase, sessionInputSchema, type StaffSession } from '@campus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../ui/form/date-time-field';
import { FieldPair } from '../../ui/form/field-pair';
import { FormExitButton, FormScreen } from '../../ui/form/form-containers';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { QueryScreen } from '../../ui/query-screen';
import { useCampusTime } from '../attendance/upcoming-session-queries';
import { AreaField } from './area-field';
import { useCancelSession, useSaveSession, useStaffSession } from './staff-session-queries';

function CancelSessionButton({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <FormExitButton
      label={t('cancellation.action')}
      icon={Ban}
      variant="destructive"
      mutation={useCancelSession(sessionId)}
      confirmation={{
        title: t('cancellation.title'),
        message: t('cancellation.message'),
        cancelLabel: t('cancellation.keep'),
      }}
      successMessage={t('cancellation.done')}
      onSuccess={navigateBack}
    />
  );
}

function SessionForm({ session }: { session?: StaffSession }): ReactNode {
  const { t } = useTranslation(['sessions', 'attendance', 'errors']);
  const { nowMs, today } = useCampusTime();
  const {
    date = today,
    courseId,
    courseName,
  } = useLocalSearchParams<{ date?: string; courseId?: string; courseName?: string }>();
  const form = useSchemaForm({
    schema: sessionInputSchema,
    defaultValues: session ?? { courseId, areaId: '', date, startTime: '', endTime: '' },
    ruleMessages: { endTime: t('endTimeRule') },
  });
  const { control } = form;
  const hasStarted = session !== undefined && getWindowPhase(session, nowMs) !== 'upcoming';

  return (
    <FormScreen
      title={t(session ? 'editSession' : 'newSession')}
      subtitle={session?.courseName ?? courseName ?? t('attendance:timetable.openToAll')}
      form={form}
      mutation={useSaveSession(session?.id)}
      successMessage={t('saved')}
      onSaved={({ id }) => (session ? navigateBack() : router.replace(`/admin/sessions/${id}`))}
    >
      {hasStarted && <Notice icon={Info} tone="accent" message={t('errors:session_started')} />}
      <AreaField control={control} name="areaId" isDisabled={hasStarted} />
      <DateTimeField control={control} name="date" mode="date" label={t('date')} isDisabled={hasStarted} />
      <FieldPair>
        <DateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('startTime')}
          isDisabled={hasStarted}
        />
        <DateTimeField control={control} name="endTime" mode="time" label={t('endTime')} />
      </FieldPair>
      {session && <CancelSessionButton sessionId={session.id} />}
    </FormScreen>
  );
}

export function NewSessionScreen(): ReactNode {
  return <SessionForm />;
}

export function EditSessionScreen(): ReactNode {
  const { t } = useTranslation('sessions');
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <QueryScreen query={useStaffSession(sessionId)} title={t('editSession')}>
      {(session) => <SessionForm session={session} />}
    </QueryScreen>
  );
}
