import {CATEGORIES, areaSchema, type Area, type Category} from '@plumbline/core';
import type {TFunction} from 'i18next';
import type {ChoiceProps} from '../../components/Segmented';

export function regionOptions(t: TFunction): ChoiceProps<Area>['options'] {
  return areaSchema.options.map(value => ({value, label: t(`common:regions.${value}`)}));
}

export function categoryOptions(t: TFunction): ChoiceProps<Category>['options'] {
  return CATEGORIES.map(value => ({value, label: t(`program:categories.${value}`)}));
}
