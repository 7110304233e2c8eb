import {expect, test} from '@jest/globals';
import {PortError} from '@/services/ports/PortError';
import {createExportStore} from '@/store/exportStore';
import {ScriptedExporter} from '../fakes/ScriptedExporter';
import {buildProject} from '../helpers/films';

function startScriptedExport(events) {
  const exporter = new ScriptedExporter(events);
  const store = createExportStore(exporter, {});
  return {
    exporter,
    store,
    completion: store
      .getState()
      .startExport(buildProject(), {destination: 'share'}),
  };
}

test('progress is shown in whole percent', () => {
  const {store} = startScriptedExport([{type: 'progress', fraction: 0.426}]);
  expect(store.getState().status).toMatchObject({type: 'running', percent: 42});
});

test('cancelling returns to the options', async () => {
  const {store, completion} = startScriptedExport();
  store.getState().cancelExport();
  await completion;
  expect(store.getState().status).toEqual({type: 'idle'});
});

test('a full disk is reported as "Not enough storage."', async () => {
  const {exporter, store, completion} = startScriptedExport();
  exporter.failJob(new PortError('noSpace', 'ENOSPC'));
  await completion;
  expect(store.getState().status.error.message).toBe('Not enough storage.');
});
