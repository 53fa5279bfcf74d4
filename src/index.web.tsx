import './diagnostics/reportUncaught';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { keepAppOffline } from './device/web/offlineCopy';

createRoot(document.getElementById('root')!).render(<App />);

if (import.meta.env.PROD) {
  keepAppOffline();
}
