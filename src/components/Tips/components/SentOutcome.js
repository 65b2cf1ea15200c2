import { useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoOmittedNotice } from './PhotoOmittedNotice.js';
import { RefCodeCard } from './RefCodeCard.js';
import { playHaptic } from '../../../state/quiet/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { EmptyState } from '../../ui/EmptyState.js';

export function SentOutcome({ refCode, isAnonymous, isPhotoOmitted }) {
  const { t } = useTranslation();
  const store = useStore();
  const textKey = isAnonymous ? 'tips.outcome.sentAnonymously' : 'tips.outcome.sent';
  const title = t(`${textKey}.title`);

  useAnnouncement(title);
  useEffect(() => playHaptic(store, 'success'), [store]);

  return (
    <View style={styles.outcome}>
      {isPhotoOmitted && <PhotoOmittedNotice />}
      <View>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={title}
          message={t(`${textKey}.message`)}
        />
      </View>
      <RefCodeCard refCode={refCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
