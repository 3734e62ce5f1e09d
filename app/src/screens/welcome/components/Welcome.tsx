import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Mark} from '../../../components/Mark';
import {Text} from '../../../components/Text';
import {WaysIn} from './WaysIn';

export function Welcome({name}: {name: string}): ReactNode {
  const {t} = useTranslation('welcome');
  return (
    <>
      <Card className="items-center py-7">
        <Mark />
        <Text variant="title" colour="accent" className="text-center">
          {t('hello', {name})}
        </Text>
        <Text colour="soft" className="-mt-1.5 text-center">
          {t('question')}
        </Text>
      </Card>
      <Card>
        <WaysIn ways={['create', 'join', 'class']} />
      </Card>
    </>
  );
}
