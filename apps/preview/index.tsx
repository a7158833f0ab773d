import { AppRoot } from '@campus/mobile/src/app-root';
import { createAppRuntime } from '@campus/mobile/src/runtime/app-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserHardware } from './browser/browser-hardware';
import { createBrowserServices } from './browser/create-browser-services';
import { DialogHost } from './browser/dialog-host';
import { PreviewPage } from './control-panel/preview-page';

const MIN_CONTROL_PANEL_WIDTH = 760;

const hardware = createBrowserHardware();

// A wide window shows the control panel beside an iframe, which loads this same page at phone size.
if (window.innerWidth >= MIN_CONTROL_PANEL_WIDTH) {
  registerRootComponent(() => <PreviewPage conditions={hardware.conditions} />);
} else {
  const apiUrl = window.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set; npm run dev sets it');
  const runtime = createAppRuntime(createBrowserServices(hardware), apiUrl);
  window.preview = { hardware, runtime };
  registerRootComponent(() => (
    <>
      <AppRoot runtime={runtime} />
      <DialogHost />
    </>
  ));
}
