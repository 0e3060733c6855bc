import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { deviceControls } from '../deviceControls';
import { useDeviceState } from '../deviceState';
import { DATASET_NAMES, type DatasetName } from '../sampleData/datasetName';
import { AppIcon } from './AppIcon';
import { useCurrentTime } from './useCurrentTime';

const DATASET_LABELS: Record<DatasetName, string> = {
  empty: 'Empty',
  sample: 'Sample',
  large: '10,000 items',
};

const CLOCK_STEPS = [
  { label: '+1 hour', durationMs: millisecondsInHour },
  { label: '+1 day', durationMs: millisecondsInDay },
  { label: '+7 days', durationMs: 7 * millisecondsInDay },
  { label: '+30 days', durationMs: 30 * millisecondsInDay },
];

const timeFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short' });

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="group">{children}</div>
    </section>
  );
}

function SwitchRow(props: { label: string; isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <label className="row">
      {props.label}
      <input
        type="checkbox"
        role="switch"
        checked={props.isOn}
        onChange={event => props.onChange(event.target.checked)}
      />
    </label>
  );
}

function ClockSection() {
  const { clockOffsetMs } = useDeviceState();
  const currentTime = useCurrentTime();
  return (
    <Section title="Clock">
      <div className="row">
        <strong>{timeFormat.format(currentTime)}</strong>
        <button disabled={clockOffsetMs === 0} onClick={deviceControls.resetClock}>
          Reset
        </button>
      </div>
      <div className="row button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => deviceControls.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </Section>
  );
}

function DeviceSection() {
  const {
    notificationPermission,
    isPhotoAccessDenied,
    isDiskFull,
    isDatabaseSlow,
    isDatabaseUnreadable,
  } = useDeviceState();
  return (
    <Section title="Device">
      <SwitchRow
        label="Deny notifications"
        isOn={notificationPermission === 'denied'}
        onChange={isOn => deviceControls.setNotificationPermission(isOn ? 'denied' : 'granted')}
      />
      <SwitchRow
        label="Deny photo access"
        isOn={isPhotoAccessDenied}
        onChange={deviceControls.setPhotoAccessDenied}
      />
      <SwitchRow label="Fill the disk" isOn={isDiskFull} onChange={deviceControls.setDiskFull} />
      <SwitchRow
        label="Slow the database"
        isOn={isDatabaseSlow}
        onChange={deviceControls.setDatabaseSlow}
      />
      <SwitchRow
        label="Fail database reads"
        isOn={isDatabaseUnreadable}
        onChange={deviceControls.setDatabaseUnreadable}
      />
    </Section>
  );
}

function PendingNotificationsSection() {
  const { pendingNotifications } = useDeviceState();
  return (
    <Section title={`Pending notifications · ${pendingNotifications.length}`}>
      {pendingNotifications.length === 0 && (
        <div className="row">
          <small>Set an alert date on an item to schedule one.</small>
        </div>
      )}
      {pendingNotifications.map(({ id, title, body, fireAt }) => (
        <div key={id} className="row">
          <span>
            <strong>{title}</strong>
            {body}
            <small>{timeFormat.format(fireAt)}</small>
          </span>
        </div>
      ))}
    </Section>
  );
}

interface ControlPanelProps {
  onRelaunch(): void;
  onResetData(datasetName: DatasetName): void;
}

export function ControlPanel({ onRelaunch, onResetData }: ControlPanelProps) {
  return (
    <aside className="panel">
      <header>
        <AppIcon size={44} />
        <h1>
          Keepist<small>Browser preview</small>
        </h1>
        <button onClick={onRelaunch}>Relaunch</button>
      </header>
      <Section title="Reset data">
        <div className="row button-row">
          {DATASET_NAMES.map(datasetName => (
            <button key={datasetName} onClick={() => onResetData(datasetName)}>
              {DATASET_LABELS[datasetName]}
            </button>
          ))}
        </div>
      </Section>
      <ClockSection />
      <DeviceSection />
      <PendingNotificationsSection />
    </aside>
  );
}
