import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ClassList} from './components/ClassList';

export function ClassesScreen(): ReactNode {
  const {t} = useTranslation('classroom');
  return (
    <Screen title={t('title')}>
      <ClassList />
    </Screen>
  );
}
