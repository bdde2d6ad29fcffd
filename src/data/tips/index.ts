import type { TipCatalog } from '../../domain/tips/dailyTip';
import { allYear } from './allYear';
import { autumn } from './autumn';
import { dated } from './dated';
import { spring } from './spring';
import { summer } from './summer';
import { winter } from './winter';

export const tipCatalog: TipCatalog = { allYear, winter, spring, summer, autumn, dated };
