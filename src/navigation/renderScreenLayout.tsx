import type { ReactElement } from 'react';

import { OverlayHost } from '../components/overlays/OverlayHost';

/** Each screen hosts its own overlays, since a native modal covers anything rendered at the root. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return <OverlayHost>{children}</OverlayHost>;
}
