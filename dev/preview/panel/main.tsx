import {createRoot} from 'react-dom/client';
import {DevPanel} from './DevPanel';

const panel = document.getElementById('panel');
if (panel?.checkVisibility()) createRoot(panel).render(<DevPanel />);
