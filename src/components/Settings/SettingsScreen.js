import { useTranslation } from 'react-i18next';

import { DeletionNotice } from './DeletionNotice.js';
import { EnrollmentRow } from './components/EnrollmentRow.js';
import { PermissionsSection } from './components/PermissionsSection.js';
import { ProfileSection } from './components/ProfileSection.js';
import { ScreenRow } from './components/ScreenRow.js';
import { SettingsRow } from './components/SettingsRow.js';
import { SettingsSection } from './components/SettingsSection.js';
import { shareDataExport } from '../../state/device/actions.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { ConnectionNotice } from '../ui/ConnectionNotice.js';
import { Screen } from '../ui/Screen.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const [downloadData, isDownloading] = useAsyncAction(shareDataExport);

  return (
    <Screen title={t('settings.title')}>
      <ConnectionNotice message={t('settings.offline')} />
      <DeletionNotice />
      <ProfileSection />
      <SettingsSection title={t('settings.sections.safety')}>
        <ScreenRow screen="Recipients" textKey="savedRecipients" icon="account-multiple" />
        <ScreenRow screen="HelpProfile" textKey="help.profile" icon="card-account-details" />
      </SettingsSection>
      <PermissionsSection />
      <SettingsSection title={t('settings.sections.data')}>
        <ScreenRow screen="PrivacyPolicy" textKey="privacyPolicy" icon="shield-lock" />
        <SettingsRow
          icon="download"
          title={t('settings.download.title')}
          description={t('settings.download.summary')}
          isLoading={isDownloading}
          onPress={() => downloadData()}
        />
        <ScreenRow screen="DeleteData" textKey="deletion" icon="delete" color="emergency" />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.more')}>
        <EnrollmentRow />
        <ScreenRow screen="About" textKey="about" icon="information" />
      </SettingsSection>
    </Screen>
  );
}
