import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { DeletionNotice } from './DeletionNotice.js';
import { startDeletion } from '../../state/deletion/actions.js';
import { isDeletionPendingAtom } from '../../state/deletion/selectors.js';
import { confirmedTimerAtom } from '../../state/safetyTimer/selectors.js';
import { SPACING } from '../../styles/theme.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';
import { FieldError } from '../ui/form/FieldError.js';

/** `textKey` has `title` and `items`. `color` is the icons' key in the theme's colors. */
function FactList({ textKey, icon, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const items = Object.values(t(`${textKey}.items`, { returnObjects: true }));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleLarge">
        {t(`${textKey}.title`)}
      </Text>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          {!isCompact && <Icon source={icon} size={22} color={colors[color]} />}
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const isPending = useAtomValue(isDeletionPendingAtom);
  const hasRunningTimer = useAtomValue(confirmedTimerAtom)?.record.state === 'running';
  const [deleteData, isDeleting] = useAsyncAction(startDeletion);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    setHasFailed(false);
    const hasStarted = await deleteData();
    setHasFailed(!hasStarted);
  }

  if (isPending && !isDeleting) {
    return (
      <Screen title={t('deletion.title')}>
        <DeletionNotice />
      </Screen>
    );
  }
  const controls = (
    <>
      {hasFailed && <FieldError message={t('deletion.failed')} />}
      <Button
        tone="emergency"
        icon="delete"
        label={t('deletion.title')}
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <Screen title={t('deletion.title')} footer={controls}>
      <FactList textKey="deletion.deleted" icon="close-circle" color="emergency" />
      <FactList textKey="deletion.kept" icon="archive" color="secondaryText" />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={[hasRunningTimer && t('deletion.timerWarning'), t('deletion.confirmMessage')]
            .filter(Boolean)
            .join('\n\n')}
          action={{ label: t('deletion.confirm'), tone: 'emergency', onPress: handleConfirm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
