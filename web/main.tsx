import { createRoot } from 'react-dom/client';
import { App } from '../src/components/App';
import { errorReports } from '../src/utils/platform/errorReports';

errorReports.start();
createRoot(document.getElementById('root')!).render(<App />);
