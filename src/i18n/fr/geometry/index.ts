import { planeFigures } from './planeFigures';
import { planner } from './planner';
import { quantities } from './quantities';
import { rules } from './rules';
import { solids } from './solids';
import { trigonometry } from './trigonometry';

export const geometry = {
  ...planeFigures,
  ...planner,
  ...quantities,
  ...rules,
  ...solids,
  ...trigonometry,
};
