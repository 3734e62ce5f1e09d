import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ExportSubject} from '../../../api/transfer/transferApi';
import {Icon, type IconShape} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useExport} from '../../../hooks/transfer';
import {useTheme} from '../../../themes/Theme';

interface Props {
  subject: ExportSubject;
  icon: IconShape;
  title: string;
  detail: string;
  fileTitle?: string;
}

export function ExportRow({subject, fileTitle, ...row}: Props): ReactNode {
  const {t} = useTranslation();
  const {colours} = useTheme();
  const {mutate, isPending} = useExport(subject, fileTitle ?? row.title);
  return (
    <Row
      {...row}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('loading')} color={colours.accent} />
        ) : (
          <Icon shape={Share} colour="accent" />
        )
      }
      onPress={() => isPending || mutate()}
    />
  );
}
