import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoomChip } from './RoomChip.js';
import { saveHelpDetails } from '../../../state/help/actions.js';
import { ANSWER_FIELDS } from '../../../state/help/rules.js';
import { detailEntriesAtom } from '../../../state/help/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Chip } from '../../ui/Chip.js';
import { OutboxBadge } from '../../ui/OutboxBadge.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

const ANSWER_ICONS = { isHiding: 'eye-off', isHurt: 'bandage', isFollowed: 'run-fast' };

export function QuickAnswers({ request: { details, record } }) {
  const { t } = useTranslation();
  const store = useStore();
  const [unsentEntry] = useAtomValue(detailEntriesAtom);
  const isDelivered = !unsentEntry && record !== null && Object.values(details).some(Boolean);

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <SectionHeader title={t('help.answersTitle')} />
        {unsentEntry && <OutboxBadge entry={unsentEntry} />}
        {isDelivered && <Badge tone="success" icon="check" label={t('help.answersSent')} />}
      </View>
      <View style={styles.row}>
        {ANSWER_FIELDS.map((field) => (
          <Chip
            key={field}
            tone="info"
            icon={ANSWER_ICONS[field]}
            label={t(`help.answers.${field}`)}
            isChecked={details[field]}
            onPress={() => saveHelpDetails(store, { [field]: !details[field] })}
          />
        ))}
        <RoomChip room={details.room} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  header: { justifyContent: 'space-between' },
});
