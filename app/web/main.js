// These come first, so that the disk is read while the other modules run.
import '../src/Device/storage';
import '../src/Device/secrets';
import '../src/Device/fonts';
import './withoutEval.js';
import { createRoot } from 'react-dom/client';
import Root from '../src/Root.js';

// Otherwise a browser that is short of space may delete unsent work. Browsers
// mostly say yes only once the app is on the home screen.
const keepStorage = () => navigator.storage?.persist();
keepStorage();
window.addEventListener('appinstalled', keepStorage);

createRoot(document.getElementById('root')).render(<Root />);
