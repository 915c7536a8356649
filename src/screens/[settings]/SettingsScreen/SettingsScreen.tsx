import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {AppSection} from './partials/AppSection';
import {DataSection} from './partials/DataSection';
import {EraseButton} from './partials/EraseButton';
import {HabitSection} from './partials/HabitSection';
import {MoneySection} from './partials/MoneySection';

export const SettingsScreen = () => (
  <Page title={strings.settings.title} subtitle={strings.settings.subtitle}>
    <PageScroll>
      <MoneySection />
      <HabitSection />
      <DataSection />
      <AppSection />
      <EraseButton />
    </PageScroll>
  </Page>
);
