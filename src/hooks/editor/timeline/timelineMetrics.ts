export const RULER_HEIGHT_PT = 28;
export const ROW_HEIGHT_PT = 48;
/** The space above and below a clip in its row. */
export const CLIP_INSET_PT = 3;
/** A shorter clip is drawn this wide, so that it shows at any zoom. */
export const MIN_CLIP_WIDTH_PT = 6;
export const LANE_HEADER_WIDTH_PT = 44;
export const TRIM_HANDLE_WIDTH_PT = 14;
/** From the end of a media lane's last clip to its + button, which is one row wide. */
export const APPEND_OFFSET_PT = TRIM_HANDLE_WIDTH_PT;

export const INITIAL_POINTS_PER_SECOND = 48;
export const MAX_POINTS_PER_FRAME = 48;
