import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/Theme';
import type {ShownPicture} from './pictureSet';

/** Fills the stage of a picture whose file is not on this phone. */
export function MissingFile({picture: {uri, retry}}: {picture: ShownPicture}): ReactNode {
  const {t} = useTranslation('posture');
  const {colours} = useTheme();
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 px-2">
      {uri === undefined && !retry ? (
        <ActivityIndicator aria-label={t('common:loading')} color={colours.soft} />
      ) : (
        <>
          <Icon shape={retry ? CloudOff : CloudUpload} colour="soft" />
          <Text variant="caption" className="text-center">
            {t(retry ? 'file.notFetched' : 'file.elsewhere')}
          </Text>
          {retry && <Button variant="link" label={t('common:retry')} onPress={retry} />}
        </>
      )}
    </View>
  );
}
