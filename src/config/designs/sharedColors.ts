/** Status and overlay colours are the same in every design. */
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
