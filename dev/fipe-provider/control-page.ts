import { escape } from 'html-escaper';
import { CACHE_ACTIONS } from './cache-actions';
import { FAULTS, type ProviderFaults } from './faults';

export const REFUSAL_SECONDS = 30;

function renderFaultField(
  name: keyof ProviderFaults,
  label: string,
  faults: ProviderFaults,
): string {
  const options = FAULTS.map(
    (fault) => `<option${fault === faults[name] ? ' selected' : ''}>${fault}</option>`,
  );
  return `<p><label>${label} <select name="${name}">${options.join('')}</select></label></p>`;
}

function renderActionButton(name: string, description: string): string {
  return `<p><button name="action" value="${name}">${name}</button> ${description}</p>`;
}

export function renderControlPage(state: { faults: ProviderFaults }): string {
  const actionButtons = Object.entries(CACHE_ACTIONS).map(([name, { description }]) =>
    renderActionButton(name, description),
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local FIPE provider</title>
<style>
  :root { color-scheme: light dark }
  body { font: 16px/1.5 system-ui; max-width: 48rem; margin: 2rem auto; padding: 0 1rem }
  button, select { font: inherit; min-width: 8rem; padding: 0.4rem }
  p { margin: 0.5rem 0 }
  pre { overflow: auto }
</style>
<h1>Local FIPE provider</h1>
<p>To watch the fallbacks, reload the app after each step: <b>expire</b> shows stored values with
their month; <b>sync</b> changes nothing while the table has a fault; <b>refresh</b> brings current
values from the API; <b>empty</b> shows “unavailable”; <b>sync</b> without a fault restores all.</p>
<form method="post">
  <h2>Faults</h2>
  ${renderFaultField('table', 'Monthly table', state.faults)}
  ${renderFaultField('api', 'Per-vehicle API', state.faults)}
  <p><button>Apply faults</button></p>
  <h2>Apply faults and run</h2>
  ${actionButtons.join('\n  ')}
  ${renderActionButton('refuse_connections', `Close this port for ${REFUSAL_SECONDS} s and run both jobs`)}
</form>
<h2>State</h2>
<pre>${escape(JSON.stringify(state, null, 2))}</pre>
</html>`;
}
