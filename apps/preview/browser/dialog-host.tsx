import type { Confirmation, DialogService } from '@campus/mobile/src/device/ui-services';
import { Button } from '@campus/mobile/src/ui/button';
import { Card } from '@campus/mobile/src/ui/card';
import { Column } from '@campus/mobile/src/ui/layout';
import { Text } from '@campus/mobile/src/ui/text';
import { ThemeProvider } from '@campus/mobile/src/ui/theme';
import { DARK_PALETTE, RADII } from '@campus/mobile/src/ui/tokens';
import type { ReactNode } from 'react';
import { Modal, useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export const BROWSER_DIALOGS: DialogService = {
  requestConfirmation: (confirmation) =>
    new Promise((resolve) => dialogStore.setState({ dialog: { ...confirmation, resolve } })),
};

/** Stands in for the system's alert dialog. */
export function DialogHost(): ReactNode {
  const { dialog } = useStore(dialogStore);
  const isDark = useColorScheme() === 'dark';
  if (!dialog) return null;

  function closeDialog(isConfirmed: boolean): void {
    dialogStore.setState({ dialog: null });
    dialog?.resolve(isConfirmed);
  }

  return (
    <Modal transparent onRequestClose={() => closeDialog(false)}>
      <ThemeProvider accent="attendance" isDark={isDark}>
        <Column flex={1} justify="center" style={{ padding: 32, backgroundColor: DARK_PALETTE.scrim }}>
          <Card role="alertdialog" style={{ padding: 24, borderRadius: RADII.sheet }}>
            <Text variant="heading">{dialog.title}</Text>
            <Text color="textSecondary">{dialog.message}</Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button label={dialog.cancelLabel} variant="plain" onPress={() => closeDialog(false)} />
          </Card>
        </Column>
      </ThemeProvider>
    </Modal>
  );
}
