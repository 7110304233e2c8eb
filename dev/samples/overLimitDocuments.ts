import {LIMITS} from '@/engine/film/constants';

function createDocumentText(
  clipCount: number,
  lastClipFields: object,
  projectFields: object = {},
): string {
  const clips: object[] = Array.from({length: clipCount}, (_, index) => ({
    id: `clip${index}`,
    laneId: 'lane',
    startMs: index * 100,
    durationMs: 100,
    ...(index === clipCount - 1 && lastClipFields),
  }));
  const createdAt = '2027-01-01T00:00:00Z';
  return JSON.stringify({
    formatVersion: 1,
    id: 'film',
    name: 'Film',
    aspect: '9:16',
    fps: 30,
    createdAt,
    updatedAt: createdAt,
    lanes: [{id: 'lane', kind: 'text'}],
    clips,
    ...projectFields,
  });
}

export interface OverLimitDocument {
  /** As the refusal words it. */
  limit: string;
  /** The offending value comes after `clipCount` valid clips. */
  createText(clipCount?: number): string;
}

/** For each limit on a project.json's content, a document just past it. */
export const OVER_LIMIT_DOCUMENTS: OverLimitDocument[] = [
  {
    limit: '10,000 clips',
    createText: () => createDocumentText(LIMITS.clipCount + 1, {}),
  },
  {
    limit: '64 levels',
    createText: (clipCount = 1) =>
      createDocumentText(
        clipCount,
        {},
        {nested: JSON.parse('['.repeat(64) + ']'.repeat(64))},
      ),
  },
  {
    limit: '2,000 letters',
    createText: (clipCount = 1) =>
      createDocumentText(clipCount, {payload: {text: 'a'.repeat(2001)}}),
  },
  {
    limit: '60 minutes',
    createText: (clipCount = 1) =>
      createDocumentText(clipCount, {startMs: LIMITS.filmDurationMs}),
  },
  {
    limit: '250 megapixels',
    createText: (clipCount = 1) =>
      createDocumentText(
        clipCount,
        {},
        {
          assets: [
            {
              id: 'a',
              type: 'image',
              localPath: 'assets/a.png',
              width: 16_000,
              height: 16_000,
            },
          ],
        },
      ),
  },
];
