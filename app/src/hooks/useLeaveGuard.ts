import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm';

/** Asks before a screen with unsaved typing is left. A form that is being submitted may leave freely. */
export function useLeaveGuard({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isDirty && !isSubmitting, ({data}) => {
    void confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      action: t('discard'),
      cancel: t('leave.stay'),
      destructive: true,
    }).then(leave => leave && navigation.dispatch(data.action));
  });
}
