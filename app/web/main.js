import './withoutEval.js';
import { createRoot } from 'react-dom/client';
import Root from '../src/Root.js';

createRoot(document.getElementById('root')).render(<Root />);
