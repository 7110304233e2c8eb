import {expect, test} from '@jest/globals';
import {applyEdit} from '@/engine/edits/applyEdit';
import {insertText} from '@/engine/edits/insert';
import {buildClip, buildProject} from '../helpers/films';

test('a new lane goes beneath the adjustment and camera lanes', () => {
  const project = buildProject(
    ['media', 'camera', 'adjustment'].map(kind => buildClip(kind, {kind})),
  );
  expect(
    insertText(project, 'title', {}, 0).lanes.map(lane => lane.kind),
  ).toEqual(['media', 'text', 'camera', 'adjustment']);
});

test('a new lane goes beneath an adjustment that has an overlay above it', () => {
  const project = buildProject(
    ['media', 'adjustment', 'overlay'].map(kind => buildClip(kind, {kind})),
  );
  expect(
    insertText(project, 'title', {}, 0).lanes.map(lane => lane.kind),
  ).toEqual(['media', 'text', 'adjustment', 'overlay']);
});

test('a followsFilm clip grows with the film', () => {
  const project = buildProject([
    buildClip('a', {kind: 'adjustment', followsFilm: true}),
  ]);
  const edited = applyEdit(project, current =>
    insertText(current, 'title', {}, 60),
  );
  expect(edited.lanes[1].clips[0].frameCount).toBe(150);
});

test('an edit that makes the film longer than 60 minutes is refused', () => {
  expect(() =>
    applyEdit(buildProject(), project =>
      insertText(project, 'title', {}, 30 * 3599),
    ),
  ).toThrow('60 minutes');
});
