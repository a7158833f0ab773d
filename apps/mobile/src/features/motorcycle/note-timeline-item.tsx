import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme, useToneColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { RADII } from '../../ui/tokens';
import { useConfirmation } from '../../ui/use-confirmation';
import { useDeleteServiceNote, type StoredServiceNote } from './service-log-queries';
import { openNote } from './topic-navigation';
import { useServiceFormatters } from './use-service-formatters';

function DeleteNoteButton({ note }: { note: StoredServiceNote }): ReactNode {
  const { t } = useTranslation(['motorcycle', 'common']);
  const { formatDateAndOdometer } = useServiceFormatters();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteServiceNote(note.id);

  // The deletion unmounts this button, after which `mutate` would skip its callbacks.
  function deleteNote(): void {
    deletion.mutateAsync().then(
      () => showToast('success', t('notes.deleted')),
      (error: Error) => showToast('error', getErrorMessage(error)),
    );
  }

  const confirmation = {
    title: t('notes.deletion.title'),
    message: t('notes.deletion.message', { note: formatDateAndOdometer(note) }),
    confirmLabel: t('common:delete'),
  };
  return (
    <IconButton
      icon={Trash}
      label={t('notes.delete')}
      onPress={() => requestConfirmation(confirmation, deleteNote)}
    />
  );
}

export function NoteTimelineItem({ note, isLast }: { note: StoredServiceNote; isLast: boolean }): ReactNode {
  const { t } = useTranslation('motorcycle');
  const { formatDateAndOdometer } = useServiceFormatters();
  const { colors } = useTheme();
  const { color, tint } = useToneColors(note.isCompletedService ? 'success' : 'neutral');
  const Icon = note.isCompletedService ? Check : NotebookPen;
  return (
    <Row gap={12} align="stretch">
      <Column align="center">
        <View style={[styles.node, { backgroundColor: tint }]}>
          <Icon size={16} color={color} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column flex={1} gap={8} style={styles.content}>
        <Text variant="secondaryStrong">{formatDateAndOdometer(note)}</Text>
        <Card gap={0} style={{ paddingTop: 12, paddingBottom: 0 }}>
          <Text selectable>{note.text}</Text>
          <Row style={styles.actions}>
            <Text variant="captionStrong" style={{ flex: 1, color }}>
              {t(note.isCompletedService ? 'notes.completedService' : 'notes.note')}
            </Text>
            <IconButton
              icon={Pencil}
              label={t('notes.edit')}
              onPress={() => openNote(note.topicId, note.id)}
            />
            <DeleteNoteButton note={note} />
          </Row>
        </Card>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  node: { padding: 6, borderRadius: RADII.full },
  connector: { flex: 1, width: 2 },
  content: { paddingTop: 4, paddingBottom: 16 },
  actions: { marginRight: -12 },
});
