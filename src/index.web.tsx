import './diagnostics/reportUncaught';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { guardTaps } from './components/tapGuard/guardTaps.web';
import { keepAppOffline } from './device/web/offlineCopy';

guardTaps();
createRoot(document.getElementById('root')!).render(<App />);

if (import.meta.env.PROD) {
  keepAppOffline();
}
