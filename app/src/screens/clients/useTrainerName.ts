import {useTranslation} from 'react-i18next';
import {useMe} from '../../hooks/me';

export function useTrainerName(trainerId: string | null): string {
  const {t} = useTranslation();
  return useMe().colleagues.find(({id}) => id === trainerId)?.displayName ?? t('formerTrainer');
}
