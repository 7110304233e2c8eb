import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {simulation, type Simulation} from './simulation';

const SWITCHES: [keyof Simulation, string][] = [
  ['deniesPhotos', 'Deny photo access'],
  ['isStorageFull', 'Storage is full'],
  ['isInBackground', 'App is in the background'],
];

export function PreviewTools(): ReactElement {
  const state = useStore(simulation);
  return (
    <>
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
    </>
  );
}
