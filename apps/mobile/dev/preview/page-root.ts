import { createRoot, type Root } from 'react-dom/client';

export function createPageRoot(): Root {
  const container = document.getElementById('root');
  if (!container) throw new Error('the page has no element with id "root"');
  return createRoot(container);
}
