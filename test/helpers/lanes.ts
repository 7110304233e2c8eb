/** One line per lane, bottom first, such as "a 0-90, b 90-180". */
export function describeLanes({lanes}) {
  return lanes.map(({clips}) =>
    clips
      .map(
        ({id, startFrame, frameCount}) =>
          `${id} ${startFrame}-${startFrame + frameCount}`,
      )
      .join(', '),
  );
}
