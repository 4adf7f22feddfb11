// The panel polls mutable fakes, which React Compiler would treat as unchanged.
'use no memo';

import { useEffect, useReducer, type ReactElement } from 'react';

import type { NotificationPermission } from '@/shared/types/push-gateway';

import type { Switches } from '../in-memory-api';
import type { Preview } from './create-preview';

const POLL_INTERVAL_MS = 500;
const DAY_MS = 24 * 60 * 60 * 1000;
const RECENT_ENTRY_COUNT = 3;

interface SectionProps {
  preview: Preview;
}

/** The controls for what a browser cannot do by itself: the network, permissions and the clock. */
export function Panel({ preview }: SectionProps): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <details className="panel" open={innerWidth >= 800} onChange={refresh} onClick={refresh}>
      <summary>Preview</summary>
      <NetworkSection preview={preview} />
      <ClockSection preview={preview} />
      <NotificationSection preview={preview} />
      <OutputSection preview={preview} />
    </details>
  );
}

interface SelectProps {
  label: string;
  options: string[];
  onChange: (value: string) => void;
}

function Select({ label, options, onChange }: SelectProps): ReactElement {
  return (
    <label>
      {label}
      <select onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function NetworkSection({ preview: { services, client } }: SectionProps): ReactElement {
  return (
    <fieldset>
      <legend>{client ? 'In-memory API' : services.apiUrl}</legend>
      <label>
        Offline
        <input
          type="checkbox"
          defaultChecked={!services.connectivity.isOnline()}
          onChange={(event) => services.connectivity.setOnline(!event.target.checked)}
        />
      </label>
      {client && (
        <>
          <Select
            label="Latency (ms)"
            options={['0', '500', '3000', '20000']}
            onChange={(value) => client.setSwitches({ latencyMs: Number(value) })}
          />
          <Select
            label="Refusal"
            options={['', 'service_unavailable', 'rate_limited', 'invalid_token']}
            onChange={(value) =>
              client.setSwitches({ refusal: (value || null) as Switches['refusal'] })
            }
          />
        </>
      )}
    </fieldset>
  );
}

function ClockSection({ preview }: SectionProps): ReactElement {
  const { clock } = preview.services;
  return (
    <fieldset>
      <legend>{clock.now().toLocaleString('en-AU')}</legend>
      <button onClick={() => clock.advanceBy(DAY_MS)}>Add a day</button>
      <button onClick={() => clock.advanceBy(366 * DAY_MS)}>Add a year</button>
    </fieldset>
  );
}

function NotificationSection({ preview: { services, lifecycle } }: SectionProps): ReactElement {
  const { clock, pushGateway } = services;
  const pushTimes = pushGateway.getScheduledNotifications().map(({ pushAt }) => pushAt.getTime());
  return (
    <fieldset>
      <legend>Notifications ({pushTimes.length} scheduled)</legend>
      <Select
        label="Permission"
        options={['undetermined', 'granted', 'denied']}
        onChange={(value) => pushGateway.setPermission(value as NotificationPermission)}
      />
      <label>
        App running
        <input
          type="checkbox"
          defaultChecked
          onChange={(event) => lifecycle.setState({ isRunning: event.target.checked })}
        />
      </label>
      <button
        disabled={pushTimes.length === 0}
        onClick={() => clock.setTime(new Date(Math.min(...pushTimes)))}
      >
        Move the clock to the next one
      </button>
      {pushGateway.getDeliveredNotifications().map(({ id, title }) => (
        <button key={id} onClick={() => pushGateway.tapNotification(id)}>
          Tap “{title}”
        </button>
      ))}
    </fieldset>
  );
}

function OutputSection({ preview: { services, api } }: SectionProps): ReactElement {
  const emails = (api?.state.outbox ?? []).map((email) =>
    email.kind === 'signInCode' ? `Code for ${email.to}: ${email.code}` : `Plan to ${email.to}`,
  );
  const entries = [
    emails,
    services.sms.drafts.map((draft) => `Text: ${draft.body}`),
    services.links.dialledNumbers.map((digits) => `Call: ${digits}`),
    services.links.openedUrls.map((url) => `Page: ${url}`),
  ].flatMap((group) => group.slice(-RECENT_ENTRY_COUNT));
  return (
    <fieldset>
      <legend>Emails, texts, calls and pages</legend>
      {entries.length === 0 && <p>None yet.</p>}
      {entries.map((entry, index) => (
        <p key={index}>{entry}</p>
      ))}
    </fieldset>
  );
}
