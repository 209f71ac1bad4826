import { useTranslation } from 'react-i18next';

import { IconTile } from '@/shared/components/IconTile';
import { RowGroup } from '@/shared/components/RowGroup';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { usePreferences } from '@/shared/state/AppContext';

import { ChoiceRow } from './ChoiceRow';
import { useSaveSetting } from './useSaveSetting';

const WEEK_STARTS = ['mon', 'sun'] as const;

export function PagesSection() {
  const { t } = useTranslation();
  const { savePreferences } = useSaveSetting();
  const weekStart = usePreferences((state) => state.weekStart);
  const showsHolidays = usePreferences((state) => state.showHolidays);
  const showsRokuyo = usePreferences((state) => state.showRokuyo);
  const showsExtras = usePreferences((state) => state.showAlmanacExtras);

  return (
    <RowGroup title={t('settings.pages.title')}>
      <ChoiceRow
        testID="week-start-row"
        label={t('settings.pages.weekStart')}
        leading={<IconTile icon="columns" hue="blue" />}
        choices={WEEK_STARTS.map((value) => ({ value, label: t(`settings.pages.weekStarts.${value}`) }))}
        selectedValue={weekStart}
        onSelect={(value) => savePreferences({ weekStart: value })}
      />
      <SwitchRow
        testID="holidays-toggle"
        label={t('settings.pages.holidays')}
        leading={<IconTile icon="flag" hue="red" />}
        isOn={showsHolidays}
        onChange={(isOn) => savePreferences({ showHolidays: isOn })}
      />
      <SwitchRow
        testID="rokuyo-toggle"
        label={t('settings.pages.rokuyo')}
        caption={t('settings.pages.rokuyoCaption')}
        leading={<IconTile icon="sun" hue="orange" />}
        isOn={showsRokuyo}
        onChange={(isOn) => savePreferences({ showRokuyo: isOn })}
      />
      <SwitchRow
        testID="almanac-extras-toggle"
        label={t('settings.pages.almanacExtras')}
        caption={t('settings.pages.almanacExtrasCaption')}
        leading={<IconTile icon="moon" hue="purple" />}
        isOn={showsExtras}
        onChange={(isOn) => savePreferences({ showAlmanacExtras: isOn })}
      />
    </RowGroup>
  );
}
