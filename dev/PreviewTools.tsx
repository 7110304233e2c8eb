import {Fragment, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {hasQueryFlag, reloadWithQueryFlag} from './queryFlags';
import {simulation, type Simulation} from './simulation';

const SWITCHES: [keyof Simulation, string][] = [
  ['deniesPhotos', 'Deny photo access'],
  ['isStorageFull', 'Storage is full'],
  ['isInBackground', 'App is in the background'],
];

const SHORTCUTS = [
  ['Wheel', 'Zoom, dolly or scale'],
  ['Space', 'Play or pause'],
  ['← →', 'Step one frame'],
  ['Ctrl/⌘ Z', 'Undo; with Shift, redo'],
  ['Esc', 'Close or deselect'],
];

export function PreviewTools(): ReactElement {
  const state = useStore(simulation);
  return (
    <>
      <button onClick={() => reloadWithQueryFlag('samples', true)}>
        Load sample films
      </button>
      <label>
        <input
          type="checkbox"
          onChange={event =>
            document
              .getElementById('app')
              ?.classList.toggle('landscape', event.target.checked)
          }
        />
        Landscape
      </label>
      <label>
        <input
          type="checkbox"
          checked={hasQueryFlag('largeText')}
          onChange={event =>
            reloadWithQueryFlag('largeText', event.target.checked)
          }
        />
        Large text
      </label>
      {SWITCHES.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={state[key]}
            onChange={event =>
              simulation.setState({[key]: event.target.checked})
            }
          />
          {label}
        </label>
      ))}
      <dl>
        {SHORTCUTS.map(([input, action]) => (
          <Fragment key={input}>
            <dt>{input}</dt>
            <dd>{action}</dd>
          </Fragment>
        ))}
      </dl>
    </>
  );
}
