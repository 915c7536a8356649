import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faIcons} from '@fortawesome/free-solid-svg-icons/faIcons';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import {Platform, StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Badge} from '@components/atoms/Badge';
import {BrandMark} from '@components/atoms/BrandMark';
import {Panel} from '@components/atoms/Panel';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionTitle} from '@components/molecules/SectionTitle';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {APP_VERSION} from '@constants/appVersion';
import {strings} from '@constants/languages';
import {SPACING} from '@constants/theme/metrics';

const {about} = strings.settings;

export const AboutScreen = () => (
  <Page title={about.title}>
    <PageScroll>
      <Panel tone="brand" style={styles.card}>
        <BrandMark size={64} />
        <AppText variant="title" color="accent">
          {strings.common.appName}
        </AppText>
        <AppText color="onBrandMuted" isCentered>
          {about.tagline}
        </AppText>
        <Badge tone="brand" label={about.version(APP_VERSION)} />
      </Panel>
      <SectionTitle title={about.privacyTitle} />
      <RowGroup>
        <ListRow icon={faLock} tint="green" {...about.privacy.stored} />
        <ListRow icon={faServer} tint="blue" {...about.privacy.sent} />
        {Platform.OS === 'android' && (
          <ListRow icon={faQrcode} tint="orange" {...about.privacy.scanner} />
        )}
      </RowGroup>
      <SectionTitle title={about.creditsTitle} />
      <RowGroup>
        <ListRow icon={faFont} tint="violet" {...about.credits.font} />
        <ListRow icon={faIcons} tint="orange" {...about.credits.icons} />
      </RowGroup>
    </PageScroll>
  </Page>
);

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl},
});
