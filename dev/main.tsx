import {createRoot} from 'react-dom/client';
import {createServices} from '@/services/createServices';
import {enlargeTextStyles} from './enlargeTextStyles';
import {installKeyboardShortcuts} from './input/keyboardShortcuts';
import {installRowScrolling} from './input/rowScrolling';
import {installWheelPinch} from './input/wheelPinch';
import {loadInterfaceFonts} from './loadInterfaceFonts';
import {createBrowserPorts} from './ports/createBrowserPorts';
import {PreviewTools} from './PreviewTools';
import {hasQueryFlag} from './queryFlags';
import {storeSampleFilms} from './samples/films/storeSampleFilms';
import {simulation} from './simulation';

declare global {
  interface Window {
    /** A browser test sets it to store films before the first screen reads them. */
    seedStorage?: (
      services: ReturnType<typeof createServices>,
    ) => Promise<void>;
  }
}

const [ports] = await Promise.all([createBrowserPorts(), loadInterfaceFonts()]);
const services = createServices(ports);
await window.seedStorage?.(services);
if (hasQueryFlag('samples')) {
  await storeSampleFilms(services);
}
if (hasQueryFlag('largeText')) {
  enlargeTextStyles();
}
// Skia's React bindings capture CanvasKit on import, so the app loads after the ports.
const {App} = await import('../App');

// For the browser's console and for browser tests.
Object.assign(window, {kinoply: {services, simulation}});

const appElement = document.getElementById('app')!;
installKeyboardShortcuts(appElement);
installRowScrolling(appElement);
installWheelPinch(appElement);

createRoot(appElement).render(<App services={services} />);
createRoot(document.getElementById('tools')!).render(<PreviewTools />);
