import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditTipButton } from './EditTipButton.js';
import { TipRow } from './TipRow.js';
import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { DiscardEntryButton } from '../../ui/DiscardEntryButton.js';
import { OutboxBadge } from '../../ui/OutboxBadge.js';
import { Text } from '../../ui/Text.js';
import { describeTipRefusal } from '../tipRefusals.js';

export function UnsentTipRow({ entry }) {
  const { t } = useTranslation();
  const { payload, createdAt, refusal } = entry;
  const badges = (
    <>
      <OutboxBadge entry={entry} />
      {payload.anonymous && <Badge icon="incognito" label={t('tips.anonymous.badge')} />}
      {payload.photoId && <Badge icon="image" label={t('tips.photo.badge')} />}
    </>
  );

  return (
    <TipRow tip={{ ...payload, writtenAt: createdAt }} tone="warning" isTonal badges={badges}>
      {refusal && (
        <View>
          <Text variant="bodyMedium" color="warning">
            {describeTipRefusal(refusal, t)}
          </Text>
          <View style={styles.actions}>
            <EditTipButton entry={entry} variant="text" />
            <DiscardEntryButton entryId={entry.id} />
          </View>
        </View>
      )}
    </TipRow>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
