import '@expo/metro-runtime';

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { loadFonts } from './loadFonts';
import { applyThemeVariables } from './shell/applyThemeVariables';
import { markHeaders } from './shell/markHeaders';
import { MessagePage } from './shell/MessagePage';
import { NotificationBanners } from './shell/NotificationBanners';
import { PhoneFrame } from './shell/PhoneFrame';
import { startDevice } from './startDevice';

/** Matches the breakpoint in public/preview.css. */
const MIN_FRAMED_WIDTH = 760;

async function createPage(query: string): Promise<ReactNode> {
  if (window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH) {
    await loadFonts();
    return <PhoneFrame initialQuery={query} />;
  }
  const [services] = await Promise.all([startDevice(query), loadFonts()]);
  if (!services) {
    return (
      <MessagePage
        title="Keepist is open in another tab"
        message="Only one tab can use the preview’s data. Close the other tab, then try again."
      />
    );
  }
  return (
    <>
      <App services={services} />
      <NotificationBanners />
    </>
  );
}

async function renderPreview(): Promise<void> {
  // The query is removed so that `?dataset=` resets the data once, and a reload keeps it.
  const query = window.location.search;
  window.history.replaceState(null, '', '/');
  applyThemeVariables();
  markHeaders();

  const root = createRoot(document.getElementById('root') as HTMLElement);
  try {
    root.render(await createPage(query));
  } catch (error) {
    console.error('The preview failed to start', error);
    root.render(<MessagePage title="The preview could not start" message={String(error)} />);
  }
}

void renderPreview();
