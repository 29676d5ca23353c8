import { algebra } from './algebra';
import { analytic } from './analytic';
import { catalog } from './catalog';
import { common } from './common';
import { drawing } from './drawing';
import { equations } from './equations';
import { geometry } from './geometry';
import { input } from './input';
import { keywords } from './keywords';
import { math } from './math';
import { saved } from './saved';
import { sequences } from './sequences';
import { settings } from './settings';
import { solution } from './solution';
import { speech } from './speech';
import { topics } from './topics';
import { tutor } from './tutor';
import { units } from './units';
import { vectors } from './vectors';

export const fr = {
  ...algebra,
  ...analytic,
  ...catalog,
  ...common,
  ...drawing,
  ...equations,
  ...geometry,
  ...input,
  ...keywords,
  ...math,
  ...saved,
  ...sequences,
  ...settings,
  ...solution,
  ...speech,
  ...topics,
  ...tutor,
  ...units,
  ...vectors,
};
