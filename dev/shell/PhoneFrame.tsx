import { useState } from 'react';

import { splashScreen } from '../services/device';
import { ControlPanel } from './ControlPanel';

/** Runs the app in an iframe, so that its modals and window dimensions are those of a phone. */
export function PhoneFrame({ initialQuery }: { initialQuery: string }) {
  const [launch, setLaunch] = useState({ index: 0, query: initialQuery });
  const launchApp = (query: string) => setLaunch({ index: launch.index + 1, query });

  return (
    <main className="framed-page">
      <div className="phone">
        <iframe
          key={launch.index}
          title="Keepist"
          src={`/${launch.query}`}
          onLoad={() => void splashScreen.hide()}
        />
      </div>
      <ControlPanel
        onRelaunch={() => launchApp('')}
        onResetData={datasetName => launchApp(`?dataset=${datasetName}`)}
      />
    </main>
  );
}
