import type { FakeConditions } from '@campus/mobile/test/fakes/fake-hardware';
import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { LocationControls } from './location-controls';
import { PhoneControls } from './phone-controls';
import './preview-page.css';
import { NotificationControls } from './notification-controls';
import { RunControls } from './run-controls';

export function PreviewPage({ conditions }: { conditions: StoreApi<FakeConditions> }): ReactNode {
  const controlProps = { conditions: useStore(conditions), onChange: conditions.setState };
  return (
    <main className="preview-page">
      <iframe title="Phone" src={window.location.href} />
      <form aria-label="Control panel">
        <PhoneControls {...controlProps} />
        <LocationControls {...controlProps} />
        <RunControls {...controlProps} />
        <NotificationControls {...controlProps} />
      </form>
    </main>
  );
}
