import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/shared/components/IconTile';
import { LinkRow } from '@/shared/components/LinkRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { usePreferences } from '@/shared/state/AppContext';

import { ChoiceRow } from './ChoiceRow';
import { useSaveSetting } from './useSaveSetting';

const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;

export function GeneralSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savePreferences } = useSaveSetting();
  const language = usePreferences((state) => state.language);

  return (
    <RowGroup title={t('settings.general.title')}>
      <ChoiceRow
        testID="language-row"
        label={t('settings.general.language')}
        leading={<IconTile icon="globe" hue="blue" />}
        choices={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.general.languages.${value}`) }))}
        selectedValue={language}
        onSelect={(value) => savePreferences({ language: value })}
      />
      <LinkRow
        testID="licenses-row"
        label={t('settings.licenses.title')}
        leading={<IconTile icon="file-text" hue="brown" />}
        onPress={() => navigation.navigate('Licenses')}
      />
    </RowGroup>
  );
}
