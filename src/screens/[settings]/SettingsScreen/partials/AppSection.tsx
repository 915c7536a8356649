import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {APP_VERSION} from '@constants/appVersion';
import {strings} from '@constants/languages';
import {THEME_MODES} from '@domain/settings/settings';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useSettings} from '../useSettings';
import {ChoiceRow} from './ChoiceRow';

const text = strings.settings;

export const AppSection = () => {
  const navigation = useAppNavigation();
  const {settings, saveSettings} = useSettings();
  return (
    <>
      <SectionTitle title={text.sections.app} />
      <RowGroup>
        <ChoiceRow
          icon={faCircleHalfStroke}
          tint="violet"
          title={text.theme}
          values={THEME_MODES}
          value={settings.themeMode}
          describeValue={mode => ({title: text.themes[mode]})}
          onSelect={themeMode => saveSettings({themeMode})}
        />
        <ListRow
          icon={faCircleInfo}
          tint="blue"
          title={text.about.label}
          subtitle={text.about.version(APP_VERSION)}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </>
  );
};
