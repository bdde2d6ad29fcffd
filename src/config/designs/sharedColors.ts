import type { AppTheme, ColorMode } from '../theme';

/** Colours that carry a meaning are the same in every design. */
export const SHARED_COLORS = {
  light: {
    onHero: '#FFFFFF',
    success: '#17703F',
    successSoft: '#E4F5EB',
    warning: '#85540A',
    warningSoft: '#FDF2DC',
    danger: '#B4261E',
    dangerSoft: '#FDEBE9',
    backdrop: '#12122E73',
    shadow: '#12122E12',
  },
  dark: {
    onHero: '#FFFFFF',
    success: '#6FD79B',
    successSoft: '#173325',
    warning: '#F2C166',
    warningSoft: '#382C14',
    danger: '#FF9A91',
    dangerSoft: '#3E1F20',
    backdrop: '#000000A6',
    shadow: '#00000040',
  },
};

export const CATEGORY_COLORS: Record<ColorMode, AppTheme['categoryColors']> = {
  light: {
    lift: '#2F5FC4',
    pool: '#0B7590',
    ice_rink: '#6650C7',
    museum: '#9A5B12',
    sauna: '#B93C3C',
    other: '#3E7350',
  },
  dark: {
    lift: '#8FB2FF',
    pool: '#5FCBE6',
    ice_rink: '#B7A8FF',
    museum: '#E8B26B',
    sauna: '#FF9C94',
    other: '#8FD0A5',
  },
};
