import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {switches, type Switches} from '../../standIns/switches';
import {
  PANEL_STATE_PATH,
  type CaughtMessage,
  type PanelState,
} from './PanelState';

const switchLabels: [keyof Switches, string][] = [
  ['offline', 'Offline'],
  ['slow', 'Slow network'],
  ['cameraDenied', 'Camera denied'],
  ['galleryDenied', 'Gallery denied'],
  ['locationDenied', 'Location denied'],
];

function usePanelState(): PanelState | null {
  const [state, setState] = useState<PanelState | null>(null);
  useEffect(() => {
    const poll = (): void => {
      fetch(PANEL_STATE_PATH)
        .then(response => response.json() as Promise<PanelState>)
        .then(setState, () => setState(null));
    };
    poll();
    const timer = setInterval(poll, 1000);
    return () => clearInterval(timer);
  }, []);
  return state;
}

function SwitchBoard(): ReactNode {
  const current = useSyncExternalStore(switches.subscribe, switches.get);
  return (
    <section>
      <h2>Switches</h2>
      {switchLabels.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={current[name]}
            onChange={event => switches.set({[name]: event.target.checked})}
          />{' '}
          {label}
        </label>
      ))}
    </section>
  );
}

function Logins({logins}: Pick<PanelState, 'logins'>): ReactNode {
  return (
    <section>
      <h2>Test logins and their current codes</h2>
      {logins.length === 0 && 'This database has none.'}
      <table>
        <tbody>
          {logins.map(({role, email, password, code}) => (
            <tr key={email}>
              <td>{role}</td>
              {[email, password, code].map(value => (
                <td key={value}>
                  <code>{value}</code>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}

function Caught({
  title,
  messages,
}: {
  title: string;
  messages: CaughtMessage[];
}): ReactNode {
  const entries = messages.map(({to, subject, text}, index) => (
    <details key={index} open={index === messages.length - 1}>
      <summary>{subject ? `${to}: ${subject}` : to}</summary>
      <pre>{text}</pre>
    </details>
  ));
  return (
    <section>
      <h2>{title}</h2>
      {entries.length > 0 ? entries.reverse() : 'Nothing yet.'}
    </section>
  );
}

export function DevPanel(): ReactNode {
  const state = usePanelState();
  return (
    <>
      <SwitchBoard />
      {state ? (
        <>
          <Logins logins={state.logins} />
          <Caught title="Mail" messages={state.mail} />
          <Caught title="SMS" messages={state.sms} />
        </>
      ) : (
        <section>Waiting for the dev server.</section>
      )}
    </>
  );
}
