import {createRoot} from 'react-dom/client';
import {createServices} from '@/services/createServices';
import {loadInterfaceFonts} from './loadInterfaceFonts';
import {createBrowserPorts} from './ports/createBrowserPorts';
import {PreviewTools} from './PreviewTools';
import {simulation} from './simulation';

const [ports] = await Promise.all([createBrowserPorts(), loadInterfaceFonts()]);
const services = createServices(ports);
// Skia's React bindings capture CanvasKit on import, so the app loads after the ports.
const {App} = await import('../App');

// For the browser's console and for browser tests.
Object.assign(window, {kinoply: {services, simulation}});

createRoot(document.getElementById('app')!).render(<App services={services} />);
createRoot(document.getElementById('tools')!).render(<PreviewTools />);
