import { useTranslation } from 'react-i18next';

import { StepHeading } from './StepHeading.js';
import { completeOnboarding } from '../../../state/profile/actions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';

const TOPIC_ICONS = { notifications: 'bell-ring', location: 'map-marker', privacy: 'shield-lock' };

export function PermissionsStep({ form, header }) {
  const { t } = useTranslation();
  const [finishOnboarding, isFinishing] = useAsyncAction(completeOnboarding);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('onboarding.finish')}
          isLoading={isFinishing}
          onPress={() => finishOnboarding(form.getValues())}
        />
      }>
      <StepHeading
        title={t('onboarding.permissionsTitle')}
        message={t('onboarding.permissionsMessage')}
      />
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`onboarding.topics.${topic}.title`)}
          description={t(`onboarding.topics.${topic}.description`)}
        />
      ))}
    </Screen>
  );
}
