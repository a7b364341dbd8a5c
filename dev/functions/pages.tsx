import type { ReactNode } from 'react';
import { testCards } from '../cards';
import { logins } from '../logins';
import type { Sent } from '../stand-ins/outbox';

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; }
  table { border-collapse: collapse; width: 100%; }
  td { padding: .4rem .8rem .4rem 0; border-top: 1px solid #8884; vertical-align: top; overflow-wrap: anywhere; }
  button, input { font: inherit; padding: .5rem 1rem; margin: 0 .4rem .4rem 0; border-radius: 12px; border: 1px solid #888; }
  button { background: #6750a4; color: white; border: 0; cursor: pointer; }`;

const clockMoves = {
  '+ 1 hour': 1,
  '+ 1 day': 24,
  '+ 1 week': 168,
  '+ 30 days': 720,
  'Back to real time': 0,
};

const Page = ({ title, children }: { title: string; children: ReactNode }) => (
  <html lang="en">
    <head>
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>{title}</title>
      <style>{STYLE}</style>
    </head>
    <body>
      <h1>{title}</h1>
      {children}
    </body>
  </html>
);

const Table = ({ rows }: { rows: string[][] }) => (
  <table>
    <tbody>
      {rows.map((cells, row) => (
        <tr key={row}>
          {cells.map((cell, column) => (
            <td key={column}>{cell}</td>
          ))}
        </tr>
      ))}
    </tbody>
  </table>
);

export const DevPage = ({ home, now, outbox }: { home: string; now: Date; outbox: Sent[] }) => (
  <Page title="Porchlight dev">
    <h2>Test logins</h2>
    <p>Sign in with one of these, or any new address, then reload this page for the code.</p>
    <Table rows={Object.values(logins).map(({ email, about }) => [email, about])} />
    <h2>Test cards</h2>
    <p>Any future expiry and any three digits will do.</p>
    <Table rows={testCards.map(({ number, about }) => [number, about])} />
    <h2>Clock</h2>
    <form method="post" action={`${home}/clock`}>
      <p>For the server it is {now.toUTCString()}. Moving the clock runs the jobs.</p>
      {Object.entries(clockMoves).map(([label, hours]) => (
        <button key={label} name="hours" value={hours}>
          {label}
        </button>
      ))}
      <button formAction={`${home}/jobs`}>Run the jobs</button>
      <button formAction={`${home}/reconcile`}>Reconcile</button>
    </form>
    <h2>Outbox</h2>
    <Table rows={outbox.map(({ sentAt, channel, to, body }) => [sentAt.slice(11, 19), channel, to, body])} />
  </Page>
);

export const ProviderPage = ({ request }: { request: Record<string, string> }) => (
  <Page title="Stand-in for Google">
    <form method="post">
      {['redirect_uri', 'state', 'response_type'].map((name) => (
        <input key={name} type="hidden" name={name} value={request[name]} />
      ))}
      <p>
        <label>
          E-mail <input name="email" type="email" defaultValue={logins.guest.email} />
        </label>
      </p>
      <button>Allow</button>
      <button name="refuse" value="yes">
        Refuse
      </button>
    </form>
  </Page>
);
