import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Backdrop} from '../../components/Backdrop';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {usePreference} from '../../hooks/preferences';
import {preferencesChanged} from '../../store/preferencesSlice';
import {useAppDispatch} from '../../store/store';
import {ACCENTS, themeOf, type Accent} from '../../themes/palettes';
import {useTheme} from '../../themes/Theme';

const MODES = ['light', 'dark', 'system'] as const;

function Swatch({accent}: {accent: Accent}): ReactNode {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const theme = themeOf(accent, useTheme().scheme);
  const chosen = usePreference('accent') === accent;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => dispatch(preferencesChanged({accent}))}
      className="grow basis-[40%] gap-1.5 active:opacity-70">
      <View
        className={`h-32 overflow-hidden rounded-card border-2 ${chosen ? 'border-accent' : 'border-line'}`}>
        <Backdrop theme={theme}>
          <View className="flex-1 justify-end gap-1.5 p-3">
            <View className="gap-1.5 rounded-xl bg-card p-2.5">
              <View
                className="h-2 w-1/2 rounded-full"
                style={{backgroundColor: theme.colours.accent}}
              />
              <View className="h-2 w-3/4 rounded-full bg-line" />
            </View>
            <View
              className="h-7 items-center justify-center rounded-xl"
              style={{backgroundColor: theme.colours.accent}}>
              {chosen && <Icon shape={Check} size={16} colour="onAccent" />}
            </View>
          </View>
        </Backdrop>
      </View>
      <Text variant="strong" colour={chosen ? 'accent' : 'soft'} className="text-center">
        {t(`appearance.accents.${accent}`)}
      </Text>
    </Pressable>
  );
}

export function AppearanceScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return (
    <Screen title={t('appearance.title')}>
      <Card title={t('appearance.mode')}>
        <Segmented
          label={t('appearance.mode')}
          value={usePreference('appearance')}
          options={MODES.map(value => ({value, label: t(`appearance.modes.${value}`)}))}
          onChange={appearance => dispatch(preferencesChanged({appearance}))}
        />
      </Card>
      <Card title={t('appearance.colour')}>
        <View
          role="radiogroup"
          aria-label={t('appearance.colour')}
          className="flex-row flex-wrap gap-3">
          {ACCENTS.map(accent => (
            <Swatch key={accent} accent={accent} />
          ))}
        </View>
      </Card>
    </Screen>
  );
}
