/** Light enough for `PROFILE_TEXT_COLOR` in every design. */
export const PROFILE_COLORS = [
  '#5DB8B2',
  '#FF8A80',
  '#F4BE55',
  '#8FAEFF',
  '#C3A1F2',
  '#8CCB7E',
  '#F49AC8',
  '#B0BAC9',
] as const;
export const PROFILE_TEXT_COLOR = '#12122E';
