import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translatedGuidesAtom } from '../../state/directory/selectors.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { formatDateTime } from '../../text/timeFormat.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Markdown } from '../ui/Markdown.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

export function GuideScreen({ navigation, route }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const guide = useAtomValue(translatedGuidesAtom).find(({ id }) => id === route.params.guideId);

  const emergencyButton = (
    <Button
      variant="outlined"
      tone="emergency"
      icon="alarm-light"
      label={t('guides.getHelp')}
      onPress={() => navigation.navigate('EmergencyOptions')}
    />
  );
  return (
    <Screen title={t('guides.guideTitle')} footer={emergencyButton}>
      {guide ? (
        <View>
          <Text role="heading" variant="headlineMedium">
            {guide.title}
          </Text>
          <Text variant="bodyMedium" color="secondaryText">
            {t('guides.updated', { time: formatDateTime(guide.updatedAt, locale) })}
          </Text>
          <Markdown source={guide.bodyMarkdown} />
        </View>
      ) : (
        <EmptyState
          icon="book-open-variant"
          title={t('guides.removed.title')}
          message={t('guides.removed.message')}
        />
      )}
    </Screen>
  );
}
