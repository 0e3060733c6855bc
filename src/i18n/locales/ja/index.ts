import type { Translation } from '../../translation';
import type { en } from '../en';
import { alerts } from './alerts';
import { backup } from './backup';
import { categories } from './categories';
import { charts } from './charts';
import { common } from './common';
import { csv } from './csv';
import { errors } from './errors';
import { fields } from './fields';
import { fieldTypes } from './fieldTypes';
import { format } from './format';
import { gallery } from './gallery';
import { history } from './history';
import { home } from './home';
import { items } from './items';
import { move } from './move';
import { navigation } from './navigation';
import { pdf } from './pdf';
import { search } from './search';
import { selection } from './selection';
import { settings } from './settings';
import { startup } from './startup';
import { statistics } from './statistics';
import { tabs } from './tabs';
import { templates } from './templates';
import { trash } from './trash';
import { validation } from './validation';

export const ja: Translation<typeof en> = {
  alerts,
  backup,
  categories,
  charts,
  common,
  csv,
  errors,
  fields,
  fieldTypes,
  format,
  gallery,
  history,
  home,
  items,
  move,
  navigation,
  pdf,
  search,
  selection,
  settings,
  startup,
  statistics,
  tabs,
  templates,
  trash,
  validation,
};
