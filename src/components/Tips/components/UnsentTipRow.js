import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditTipButton } from './EditTipButton.js';
import { TipRow } from './TipRow.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { DiscardEntryButton } from '../../ui/DiscardEntryButton.js';
import { OutboxBadge } from '../../ui/OutboxBadge.js';
import { Text } from '../../ui/Text.js';
import { describeTipRefusal } from '../tipRefusals.js';

function describeStatus({ payload, refusal }, isDisconnected, t) {
  if (refusal) {
    return describeTipRefusal(refusal, t);
  }
  if (!payload.isWithdrawable) {
    return t('tips.list.unconfirmed');
  }
  return payload.anonymous && (isDisconnected || payload.sendAt) ? t('tips.anonymous.delay') : null;
}

export function UnsentTipRow({ entry }) {
  const { t } = useTranslation();
  const { payload, createdAt, refusal } = entry;
  const status = describeStatus(entry, useAtomValue(isDisconnectedAtom), t);
  const badges = (
    <>
      <OutboxBadge entry={entry} />
      {payload.anonymous && <Badge icon="incognito" label={t('tips.anonymous.badge')} />}
      {payload.photoId && <Badge icon="image" label={t('tips.photo.badge')} />}
    </>
  );

  return (
    <TipRow tip={{ ...payload, writtenAt: createdAt }} tone="warning" isTonal badges={badges}>
      {status && (
        <Text variant="bodyMedium" color="warning">
          {status}
        </Text>
      )}
      {(refusal || payload.isWithdrawable) && (
        <View style={styles.actions}>
          <EditTipButton entry={entry} variant="text" />
          <DiscardEntryButton entryId={entry.id} />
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
